import { once } from 'node:events';
import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

/** Starts a real SMTP server on loopback for the current test. */
export async function startSmtpServer(options = {}) {
  const mails: ParsedMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, _session, callback) {
      mails.push(await simpleParser(stream));
      callback();
    },
    ...options,
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => new Promise((resolve) => smtpServer.close(resolve)));
  return { mails, smtpUrl: `smtp://127.0.0.1:${listener.address().port}` };
}
