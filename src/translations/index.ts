// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as account from './en/account';
import * as alarms from './en/alarms';
import * as common from './en/common';
import * as ringing from './en/ringing';
import * as team from './en/team';

const translation = { ...account, ...alarms, ...common, ...ringing, ...team };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation } },
  // Text is never rendered as markup, so escaping would only garble names like O'Neil.
  interpolation: { escapeValue: false },
});
