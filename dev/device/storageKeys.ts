/** Where the stand-ins keep things in localStorage, and where tests hand things in. */
export const storageKeys = {
  keyStore: 'keyStore',
  settingsPrefix: 'settings.',
  clockOffset: 'preview.clockOffset',
  serverUrl: 'preview.serverUrl',
};
