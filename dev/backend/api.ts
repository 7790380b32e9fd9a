/** Runs the real server with development settings, restarting it when its source changes. */
import type { ChildProcess } from 'node:child_process';

import type { Ports } from '../ports';
import { runNode } from '../runNode';

interface Options {
  ports: Ports;
  databaseUrl: string;
  smtpUrl: string;
  modelEnv: Record<string, string>;
}

export function runApi({
  ports,
  databaseUrl,
  smtpUrl,
  modelEnv,
}: Options): ChildProcess {
  return runNode(
    'tsx/cli',
    ['watch', '--clear-screen=false', '../apps/server/src/main.ts'],
    {
      HOST: '127.0.0.1',
      PORT: String(ports.api),
      DATABASE_URL: databaseUrl,
      TOKEN_SECRET: 'signs-tokens-on-a-development-computer-only',
      SMTP_URL: smtpUrl,
      MAIL_FROM: 'Surayomi <no-reply@surayomi.test>',
      CORS_ORIGINS: `http://localhost:${ports.preview},http://127.0.0.1:${ports.preview}`,
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
      ...modelEnv,
    },
  );
}
