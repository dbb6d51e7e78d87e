import i18n from '../localization/i18n';

/**
 * Returns the string `<key>_named` with `name` if the user has opted in, and the
 * generic string `key` otherwise. The system stores notifications unencrypted.
 */
export const formatNotificationTitle = (key, name, settings) =>
  settings.showsNamesOnLockScreen && name !== ''
    ? i18n.t(key, { context: 'named', name })
    : i18n.t(key);
