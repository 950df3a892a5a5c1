import type { Mail, Mailer } from '../src/ports/Mailer';

export class FakeMailer implements Mailer {
  /** While true, every send fails as it does when the SMTP server is down. */
  isUnavailable = false;
  /** The next send to each of these addresses fails. */
  readonly failingRecipients = new Set<string>();
  private readonly mails: Mail[] = [];

  constructor(private readonly onMail?: (mail: Mail) => void) {}

  sendMail(mail: Mail): Promise<void> {
    if (this.isUnavailable || this.failingRecipients.delete(mail.to)) {
      return Promise.reject(new Error('SMTP server is unavailable'));
    }
    this.mails.push(mail);
    this.onMail?.(mail);
    return Promise.resolve();
  }

  getMails(recipient: string): Mail[] {
    return this.mails.filter((mail) => mail.to === recipient);
  }
}
