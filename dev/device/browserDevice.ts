/** Gathers the stand-ins into the `Device` that the preview hands to the app. */
import type { Device } from '../../apps/mobile/src/device/device';
import { hideNotice, showNotice } from '../preview/notice';
import { setAppearance } from './appearance';
import { now } from './clock';
import { crashes } from './crashes';
import { loadDictionary } from './dictionary';
import { documents } from './documents';
import { media } from './media/media';
import { network } from './network';
import { speak } from './speech';
import { startSqlite } from './sqlite/sqlite';
import { keyStore, settings } from './storage';
import { TiptapEditor } from './TiptapEditor';

export async function createBrowserDevice(): Promise<Device> {
  const sqlite = await startSqlite(() =>
    showNotice('Surayomi is open in another tab. Close it to carry on here.'),
  );
  return {
    databases: sqlite.databases,
    dictionary: await loadDictionary(sqlite),
    keyStore,
    settings,
    network,
    documents,
    media,
    RichEditor: TiptapEditor,
    crashes,
    copyText: text => navigator.clipboard.writeText(text),
    speak,
    setAppearance,
    now,
    randomId: () => crypto.randomUUID(),
    hideLaunchScreen: hideNotice,
  };
}
