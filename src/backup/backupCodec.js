import { openAgeReader, readAgeHeader } from './age/openAgeReader';
import { writeAgeFile } from './age/writeAgeFile';
import { openFileSource } from './byteSource';
import { createZipWriter } from './zip/createZipWriter';
import { openZipReader } from './zip/openZipReader';

/**
 * A zip archive inside an age file. Members are streamed one at a time, and no
 * plaintext reaches the disk.
 *
 * @typedef {object} BackupCodec
 * @property {(path: string, passphrase: string, addMembers: (archive: ArchiveWriter) => Promise) => Promise} writeArchive
 *   Resolves to the result of `addMembers`.
 * @property {(path: string) => Promise<void>} checkHeader Rejects a file of another
 *   kind, without a passphrase.
 * @property {(path: string, passphrase: string) => Promise<ArchiveReader>} openArchive
 *   Rejects with BAD_PASSPHRASE, BACKUP_DAMAGED or NOT_A_BACKUP.
 *
 * @typedef {object} ArchiveWriter
 * @property {(name: string, bytes: Uint8Array, crc32?: number) => Promise<void>} addMember
 *
 * @typedef {object} ArchiveReader
 * @property {number} byteCount
 * @property {(name: string) => boolean} hasMember
 * @property {(name: string) => Promise<{ bytes: Uint8Array, crc32: number }>} readMember
 */

/** @returns {BackupCodec} */
export const createBackupCodec = ({ crypto, fileSystem }) => ({
  writeArchive: (path, passphrase, addMembers) =>
    writeAgeFile(
      { crypto, fileSystem },
      { path, passphrase },
      async writeBytes => {
        const { addMember, finishArchive } = createZipWriter(writeBytes);
        const result = await addMembers({ addMember });
        await finishArchive();
        return result;
      },
    ),

  checkHeader: async path => {
    await readAgeHeader(crypto, await openFileSource(fileSystem, path));
  },

  openArchive: async (path, passphrase) => {
    const source = await openFileSource(fileSystem, path);
    return openZipReader(
      crypto,
      await openAgeReader(crypto, source, passphrase),
    );
  },
});
