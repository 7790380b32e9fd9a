/** Sends mail through the SMTP server named in the settings. */
import { createTransport } from 'nodemailer';

import type { Mailer } from './senders';

/** Under the app's own timeout, so that it hears why a code did not go out. */
const TIMEOUT_MS = 10_000;

export function createSmtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from });
    },
  };
}
