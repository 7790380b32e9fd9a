/** The ports that `npm run dev` listens on, each of which a setting can move. */
import { once } from 'node:events';
import { connect } from 'node:net';

import { SetupError } from './setupError';

const usualPorts = { preview: 8080, api: 3000, inbox: 8025, smtp: 2525 };

export type Ports = typeof usualPorts;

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

function settingFor(name: string): string {
  return `${name.toUpperCase()}_PORT`;
}

function readPort(name: keyof Ports): number {
  const setting = settingFor(name);
  const port = Number(process.env[setting] || usualPorts[name]);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new SetupError(`${setting} must be a number from 1 to 65535.`);
  }
  return port;
}

/** Names every taken port at once. */
export async function readPorts(): Promise<Ports> {
  const ports = {
    preview: readPort('preview'),
    api: readPort('api'),
    inbox: readPort('inbox'),
    smtp: readPort('smtp'),
  };
  const complaints: string[] = [];
  for (const [name, port] of Object.entries(ports)) {
    if (await isTaken(port)) {
      complaints.push(
        `Port ${port} is taken: stop what is using it, or set ${settingFor(name)} to another.`,
      );
    }
  }
  if (complaints.length > 0) {
    throw new SetupError(complaints.join('\n'));
  }
  return ports;
}
