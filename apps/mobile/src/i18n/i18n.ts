/** Sets up react-i18next and types its keys. */
import 'intl-pluralrules'; // Hermes has no Intl.PluralRules.

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { english } from './english';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: english } },
  interpolation: { escapeValue: false },
  initAsync: false,
});

// The built-in one makes and keeps a new Intl.NumberFormat, which is slow, for each different number.
const numbers = new Intl.NumberFormat(i18n.language);
i18n.services.formatter?.add('number', value => numbers.format(value));
