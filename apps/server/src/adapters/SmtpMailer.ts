import { createTransport, type Transporter } from 'nodemailer';
import * as v from 'valibot';
import { type Mail, type Mailer, MailRejectedError } from '../ports/Mailer';

const CONNECTION_TIMEOUT_MS = 15_000;
const SOCKET_TIMEOUT_MS = 60_000;

const RejectionSchema = v.object({
  command: v.picklist(['RCPT TO', 'DATA']),
  responseCode: v.pipe(v.number(), v.minValue(500)),
});

export class SmtpMailer implements Mailer {
  private readonly transporter: Transporter;

  constructor(
    smtpUrl: string,
    private readonly senderAddress: string,
  ) {
    this.transporter = createTransport({
      url: smtpUrl,
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      greetingTimeout: CONNECTION_TIMEOUT_MS,
      socketTimeout: SOCKET_TIMEOUT_MS,
    });
  }

  async sendMail(mail: Mail): Promise<void> {
    try {
      await this.transporter.sendMail({ ...mail, from: this.senderAddress });
    } catch (cause) {
      if (!v.is(RejectionSchema, cause)) throw cause;
      throw new MailRejectedError(cause.command === 'DATA' ? 'message_rejected' : 'recipient_rejected', { cause });
    }
  }
}
