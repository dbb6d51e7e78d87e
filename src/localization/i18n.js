import { createInstance } from 'i18next';
import en from './en.json';

const i18n = createInstance();

i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // Without explicit separators, i18next tests each key for natural language on
  // every call.
  keySeparator: '.',
  nsSeparator: false,
  interpolation: { escapeValue: false },
});

export default i18n;
