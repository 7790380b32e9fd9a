/** Opens the dictionary that ships in the app, on expo-asset. */
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import { uriToPath } from '../files/fileUri';
import { unpackOnce } from '../files/unpackOnce';
import type { BundledDictionary } from '../sql';
import { appFolder, cacheFolder, files } from './files';
import { openConnection } from './sqlite';

// Required rather than imported, so that types check before these are built.
const manifest: {
  version: string;
} = require('../../../assets/dictionary/manifest.json');
const entriesAsset: number = require('../../../assets/dictionary/entries.db');
const lexiconAsset: number = require('../../../assets/dictionary/lexicon.bin');

const FOLDER = `${appFolder}/dictionary`;
const ENTRIES = `entries-${manifest.version}.db`;

async function assetUri(asset: number): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(asset).downloadAsync();
  return localUri ?? uri;
}

export const dictionary: BundledDictionary = {
  async openEntries() {
    await unpackOnce(files, {
      folder: FOLDER,
      name: ENTRIES,
      locate: async () => uriToPath(await assetUri(entriesAsset)),
      async release(path) {
        // Android extracts an asset into the cache; iOS reads it in the bundle.
        if (path.startsWith(cacheFolder)) {
          await files.remove(path);
        }
      },
    });
    return openConnection(FOLDER, ENTRIES);
  },
  // Straight to bytes: react-native-fs would pass megabytes through base64.
  readLexicon: async () => new File(await assetUri(lexiconAsset)).bytes(),
};
