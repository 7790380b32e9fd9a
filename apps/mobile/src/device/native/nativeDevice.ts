/** Puts the phone's real services together. */
import Clipboard from '@react-native-clipboard/clipboard';
import { randomUUID } from 'expo-crypto';
import { colorScheme } from 'nativewind';
import BootSplash from 'react-native-bootsplash';

import type { Device } from '../device';
import { tieToInstallation } from '../tieToInstallation';
import { appleSignIn } from './appleSignIn';
import { createCrashes } from './crashes';
import { dictionary } from './dictionary';
import { createDocuments } from './documents';
import { keychain } from './keychain';
import { createNativeMedia } from './media/nativeMedia';
import { createNetwork } from './network';
import { TentapEditor } from './richEditor/TentapEditor';
import { createSettingsStore } from './settings';
import { speak } from './speech';
import { databases } from './sqlite';

export function createNativeDevice(): Device {
  return {
    databases,
    dictionary,
    keyStore: tieToInstallation(keychain, createSettingsStore('installation')),
    settings: createSettingsStore('settings'),
    network: createNetwork(),
    documents: createDocuments(),
    media: createNativeMedia(),
    RichEditor: TentapEditor,
    crashes: createCrashes(),
    appleSignIn,
    copyText: async text => Clipboard.setString(text),
    speak,
    now: Date.now,
    randomId: randomUUID,
    setAppearance: mode => colorScheme.set(mode),
    hideLaunchScreen: () => BootSplash.hide({ fade: true }),
  };
}
