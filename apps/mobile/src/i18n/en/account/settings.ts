/** The wording of Settings and About. */
export const settings = {
  version: 'Surayomi {{version}}',
  profile: {
    appleAccount: 'Apple account',
    since: 'Reading since {{month}}',
  },
  sync: {
    label: 'Sync',
    now: 'Sync now',
    running: 'Syncing…',
    upToDate: 'Up to date',
    waiting_zero: 'No changes waiting',
    waiting_one: '{{count, number}} change waiting',
    waiting_other: '{{count, number}} changes waiting',
    last: 'Last synced {{when}}',
    never: 'Not synced yet',
    serverTrouble: "The server couldn't sync",
    storageTrouble: "Couldn't save to this device. Check its free space.",
    willRetry: 'Nothing is lost. Sync tries again by itself.',
    refused: 'The server refused “{{title}}”',
    refusedUntitled: 'The server refused a change',
    moreRefused: '{{count, number}} more refused',
    conflictCopy: '(conflict copy)',
  },
  display: {
    label: 'Display',
    theme: 'Theme',
    themes: { system: 'System', light: 'Light', dark: 'Dark' },
    reading: 'Text size and furigana',
  },
  account: {
    label: 'Account',
    unverified: 'Not verified',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message_zero:
      'Everything is synced. Your library and media stay on this device for when you sign in again.',
    message_one:
      "{{count, number}} change hasn't been synced. It stays on this device, and reaches your others only after you sign in here again.",
    message_other:
      "{{count, number}} changes haven't been synced. They stay on this device, and reach your others only after you sign in here again.",
  },
  data: {
    label: 'Your data',
    diagnostics: 'Send diagnostics',
    diagnosticsDetail: 'Anonymous crash reports, never texts',
    export: 'Export data',
    exportDetail: 'Everything but media, as one JSON file',
    exporting: 'Exporting',
    exported_zero: 'Export saved',
    exported_one: 'Export saved, without {{count, number}} refused change',
    exported_other: 'Export saved, without {{count, number}} refused changes',
  },
  deletion: {
    action: 'Delete account',
    title: 'Delete your account?',
    message:
      "Your texts, words, notes, chats, media and recordings will be deleted from the server and your devices. This can't be undone, so export first if you want a copy.",
    confirm: 'Delete everything',
  },
  about: {
    title: 'About',
    version: 'Version {{version}}',
    dictionary: 'Dictionary',
    corpora: 'Corpora behind the analyser',
    design: 'Fonts and icons',
    credits: {
      jmdict: {
        name: 'JMdict/EDICT, KANJIDIC2 and ENAMDICT',
        terms:
          "The words, kanji and names are the property of the Electronic Dictionary Research and Development Group, and are used under the Group's licence, CC BY-SA 4.0.",
      },
      tanaka: {
        name: 'Tanaka Corpus',
        terms: "As indexed by Tatoeba's contributors. CC BY 2.0 FR.",
      },
      wikipedia: {
        name: 'Wikipedia Annotated Corpus',
        terms: 'By Kyoto University. CC BY-SA 4.0.',
      },
      noto: {
        name: 'Noto Sans JP',
        terms: 'By Adobe and Google. SIL Open Font License 1.1.',
      },
      pretendard: {
        name: 'Pretendard',
        terms: 'By Kil Hyung-jin. SIL Open Font License 1.1.',
      },
      lucide: {
        name: 'Lucide',
        terms: 'By its contributors. ISC licence.',
      },
    },
  },
};
