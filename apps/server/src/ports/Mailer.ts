export interface Mail {
  /** A fixed Message-ID lets the recipient's mail system drop a repeated delivery. */
  messageId?: string;
  to: string;
  subject: string;
  /** Plain text, so that users' text is never interpreted as markup. */
  text: string;
  replyTo?: { name: string; address: string };
  attachments?: { filename: string; contentType: string; content: Buffer }[];
}

/** The mail server refused permanently. Any other error from `sendMail` means that it is unavailable. */
export class MailRejectedError extends Error {
  constructor(
    readonly reason: 'recipient_rejected' | 'message_rejected',
    options: ErrorOptions,
  ) {
    super(`mail server refused the e-mail (${reason})`, options);
  }
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
}
