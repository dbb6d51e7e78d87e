import { Decrypter, Encrypter } from 'age-encryption';
import { unzipSync } from 'fflate';

const LOW_WORK_FACTOR = 2;

export const encryptIndependently = (plaintext, passphrase) => {
  const encrypter = new Encrypter();
  encrypter.setPassphrase(passphrase);
  encrypter.setScryptWorkFactor(LOW_WORK_FACTOR);
  return encrypter.encrypt(plaintext);
};

export const decryptIndependently = (bytes, passphrase) => {
  const decrypter = new Decrypter();
  decrypter.addPassphrase(passphrase);
  return decrypter.decrypt(new Uint8Array(bytes));
};

/** Opens a backup without any of the app's code. Resolves to its members by name. */
export const unpackIndependently = async (bytes, passphrase) =>
  unzipSync(await decryptIndependently(bytes, passphrase));

export const listPhotoMembers = members =>
  Object.keys(members)
    .filter(name => name.startsWith('photos/'))
    .map(name => Buffer.from(members[name]));
