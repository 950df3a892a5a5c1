import { createTransport, type Transporter } from 'nodemailer';
import type { Mail, Mailer } from '../ports/Mailer';

const CONNECTION_TIMEOUT_MS = 15_000;
const SOCKET_TIMEOUT_MS = 60_000;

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
    await this.transporter.sendMail({ ...mail, from: this.senderAddress });
  }
}
