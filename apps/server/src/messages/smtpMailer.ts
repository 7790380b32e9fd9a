/** Sends mail through the SMTP server named in the settings. */
import { createTransport } from 'nodemailer';

import type { Mailer } from './senders';

/** Under the app's own timeout, so that it hears why a code did not go out. */
const timeoutMs = 10_000;

export function createSmtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from });
    },
  };
}
