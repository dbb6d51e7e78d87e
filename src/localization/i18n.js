import { createInstance } from 'i18next';
import common from './en/common.json';
import today from './en/today.json';
import groups from './en/groups.json';
import calendar from './en/calendar.json';
import focus from './en/focus.json';
import history from './en/history.json';
import photos from './en/photos.json';
import backup from './en/backup.json';
import settings from './en/settings.json';
import insights from './en/insights.json';
import purchase from './en/purchase.json';
import weather from './en/weather.json';
import compare from './en/compare.json';
import watch from './en/watch.json';

const i18n = createInstance();

i18n.init({
  lng: 'en',
  resources: {},
  initAsync: false,
  // Without explicit separators, i18next tests each key for natural language on
  // every call.
  keySeparator: '.',
  nsSeparator: false,
  interpolation: { escapeValue: false },
});

[
  common,
  today,
  groups,
  calendar,
  focus,
  history,
  photos,
  backup,
  settings,
  insights,
  purchase,
  weather,
  compare,
  watch,
].forEach(strings =>
  i18n.addResourceBundle('en', 'translation', strings, true),
);

export default i18n;
