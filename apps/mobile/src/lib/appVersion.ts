/** The release's version, from the file that the native builds read too. */
import { version } from '../../package.json';

export const appVersion: string = version;
