import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import common from './locales/en/common.json';
import entry from './locales/en/entry.json';
import office from './locales/en/office.json';
import plan from './locales/en/plan.json';
import portal from './locales/en/portal.json';
import work from './locales/en/work.json';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  defaultNS: 'common',
  fallbackNS: 'common',
  resources: { en: { common, entry, office, plan, portal, work } },
  initAsync: false,
  // React draws every string as text, so escaping would only show entities.
  interpolation: { escapeValue: false },
});
