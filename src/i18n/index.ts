// Hermes lacks Intl.PluralRules, which i18next needs for `count`.
import 'intl-pluralrules';

import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { assistant } from './en/assistant';
import { attachments } from './en/attachments';
import { auth } from './en/auth';
import { charts } from './en/charts';
import { common } from './en/common';
import { context } from './en/context';
import { errors } from './en/errors';
import { evidence } from './en/evidence';
import { home } from './en/home';
import { insights } from './en/insights';
import { items } from './en/items';
import { ledger } from './en/ledger';
import { lock } from './en/lock';
import { offline } from './en/offline';
import { reconciliation } from './en/reconciliation';
import { reconciliations } from './en/reconciliations';
import { settings } from './en/settings';
import { statement } from './en/statement';
import { tabs } from './en/tabs';
import { variances } from './en/variances';

const translation = {
  assistant,
  attachments,
  auth,
  charts,
  common,
  context,
  errors,
  evidence,
  home,
  insights,
  items,
  ledger,
  lock,
  offline,
  reconciliation,
  reconciliations,
  settings,
  statement,
  tabs,
  variances,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // <Text> renders no markup, so HTML escaping would only corrupt names such as "R&D".
  interpolation: { escapeValue: false },
});
