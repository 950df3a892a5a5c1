export interface Mail {
  to: string;
  subject: string;
  /** Plain text, so that users' text is never interpreted as markup. */
  text: string;
  replyTo?: { name: string; address: string };
  attachments?: { filename: string; contentType: string; content: Buffer }[];
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
}
