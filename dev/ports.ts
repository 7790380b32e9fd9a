/** The ports that `npm run dev` listens on, each of which a setting can move. */
import { once } from 'node:events';
import { connect } from 'node:net';

import { SetupError } from './setupError';

export interface Ports {
  preview: number;
  api: number;
  inbox: number;
  smtp: number;
}

async function isTaken(port: number): Promise<boolean> {
  const socket = connect(port, 'localhost');
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

async function freePort(setting: string, usual: number): Promise<number> {
  const port = Number(process.env[setting] || usual);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new SetupError(`${setting} must be a number from 1 to 65535.`);
  }
  if (await isTaken(port)) {
    throw new SetupError(
      `Port ${port} is taken: stop what is using it, or set ${setting} to another.`,
    );
  }
  return port;
}

export async function readPorts(): Promise<Ports> {
  return {
    preview: await freePort('PREVIEW_PORT', 8080),
    api: await freePort('API_PORT', 3000),
    inbox: await freePort('INBOX_PORT', 8025),
    smtp: await freePort('SMTP_PORT', 2525),
  };
}
