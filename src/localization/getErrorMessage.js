import i18n from './i18n';

/** Returns the user's text for `error`. It never contains `error.message`. */
export const getErrorMessage = error =>
  i18n.t([`errors.${error.code}`, 'errors.UNEXPECTED'], error.params);
