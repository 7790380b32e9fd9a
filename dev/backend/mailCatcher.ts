/** An SMTP server that delivers nothing: it keeps each mail and lists them over HTTP. */
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { listen, type RunningServer, serve } from '../listen';

export interface CaughtMail {
  to: string;
  subject: string;
  text: string;
}

export interface MailCatcher extends RunningServer {
  smtpUrl: string;
  /** Oldest first. */
  mail: CaughtMail[];
}

interface Options {
  smtpPort?: number;
  httpPort?: number;
  onMail?(mail: CaughtMail): void;
}

export function describeMail({ to, subject, text }: CaughtMail): string {
  return `To: ${to}\nSubject: ${subject}\n\n${text.trim()}\n`;
}

export async function startMailCatcher({
  smtpPort = 0,
  httpPort = 0,
  onMail,
}: Options = {}): Promise<MailCatcher> {
  const mail: CaughtMail[] = [];

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of envelope.rcptTo) {
          const caught = { to: address, subject, text };
          mail.push(caught);
          onMail?.(caught);
        }
        done();
      }, done);
    },
  });
  smtp.on('error', error => console.error(`Mail catcher: ${error.message}`));
  const smtpUrl = `smtp://127.0.0.1:${await listen(smtp.server, smtpPort)}`;

  const inbox = await serve((_request, response) => {
    const newestFirst = mail.map(describeMail).reverse();
    response.setHeader('Content-Type', 'text/plain; charset=utf-8');
    response.end(newestFirst.join('\n---\n\n') || 'No mail yet.\n');
  }, httpPort);

  return {
    smtpUrl,
    url: inbox.url,
    mail,
    async stop() {
      await inbox.stop();
      await new Promise<void>(closed => smtp.close(closed));
    },
  };
}
