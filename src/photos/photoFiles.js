import { filterUnreferencedFileNames } from '../database/photoRepository';
import { concatBytes } from '../utils/bytes';

// A photo file is a random nonce, then the JPEG encrypted under `photoKey`.
const NONCE_SIZE = 12;

/** Encrypts `jpeg` into a new file, and resolves to the file's name. */
export const writePhotoFile = async (
  { crypto, fileSystem, photoDirectory, photoKey },
  jpeg,
) => {
  const fileName = crypto.randomUUID();
  const nonce = crypto.randomBytes(NONCE_SIZE);
  await fileSystem.writeFile(
    `${photoDirectory}/${fileName}`,
    concatBytes([nonce, ...crypto.encryptBytes(photoKey, nonce, jpeg)]),
  );
  return fileName;
};

/** Resolves to the JPEG, or to null if the file fails authentication. */
export const readPhotoFile = async (
  { crypto, fileSystem, photoDirectory, photoKey },
  fileName,
) => {
  const bytes = await fileSystem.readFile(`${photoDirectory}/${fileName}`);
  return crypto.decryptBytes(
    photoKey,
    bytes.subarray(0, NONCE_SIZE),
    bytes.subarray(NONCE_SIZE),
  );
};

export const deletePhotoFiles = async (
  { fileSystem, photoDirectory },
  fileNames,
) => {
  for (const fileName of fileNames) {
    await fileSystem.deletePath(`${photoDirectory}/${fileName}`);
  }
};

/** A file is written before its row, so call this only inside `runFileTask`. */
export const deleteUnreferencedPhotoFiles = async services => {
  const { database, fileSystem, photoDirectory } = services;
  const fileNames = await fileSystem.listFileNames(photoDirectory);
  const unreferencedNames = await database.runTransaction(transaction =>
    filterUnreferencedFileNames(transaction, fileNames),
  );
  await deletePhotoFiles(services, unreferencedNames);
};
