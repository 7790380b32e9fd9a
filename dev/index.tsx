/** The browser preview's entry point: hands the app stand-ins for the phone. */
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { App } from '../apps/mobile/App';
import { createServices } from '../apps/mobile/src/services/services';
import { createBrowserDevice } from './device/browserDevice';
import { storageKeys } from './device/storageKeys';
import { closeSheetsOnEscape } from './preview/escapeKey';
import { loadFonts } from './preview/fonts';
import { showNotice } from './preview/notice';
import { needsPhoneFrame, showPhoneFrame } from './preview/phoneFrame';
import { withTestSound } from './seed/withTestSound';

// In a browser a covered screen has no size, and FlashList then mounts every row.
const stackOptions = { presentation: 'transparentModal' } as const;

async function start(): Promise<void> {
  const serverUrl =
    localStorage.getItem(storageKeys.serverUrl) ??
    process.env.EXPO_PUBLIC_SERVER_URL;
  if (!serverUrl) {
    throw new Error('EXPO_PUBLIC_SERVER_URL is not set');
  }
  const [device] = await Promise.all([createBrowserDevice(), loadFonts()]);
  closeSheetsOnEscape();

  // A phone has all of the above installed, so its launch begins here.
  performance.mark('launch');
  const services = createServices(withTestSound(device), serverUrl);
  registerRootComponent(() => (
    <App services={services} stackOptions={stackOptions} />
  ));
}

if (needsPhoneFrame()) {
  showPhoneFrame();
} else {
  start().catch(error => {
    showNotice(`The preview could not start. ${error}`);
    reportError(error);
  });
}
