import { AppError } from './AppError';
import { countCodePoints } from './text';

export const MIN_PASSPHRASE_LENGTH = 8;

/** Validates a new passphrase, in the normal form that is used for the key. */
export const getPassphraseError = passphrase =>
  countCodePoints(passphrase.normalize('NFC')) < MIN_PASSPHRASE_LENGTH
    ? new AppError(
        'PASSPHRASE_TOO_SHORT',
        `passphrase must have at least ${MIN_PASSPHRASE_LENGTH} code points`,
        { min: MIN_PASSPHRASE_LENGTH },
      )
    : null;

export const assertNewPassphrase = passphrase => {
  const error = getPassphraseError(passphrase);
  if (error) {
    throw error;
  }
};
