import { createAgeWriter } from './age/createAgeWriter';
import { openAgeReader, readAgeHeader } from './age/openAgeReader';
import { assertBackupSize } from './backupAssertions';
import { openFileSource } from './byteSource';
import { createZipWriter } from './zip/createZipWriter';
import { openZipReader } from './zip/openZipReader';

/**
 * A zip archive inside an age file. Only one member is in memory at a time, and
 * no plaintext reaches the disk.
 *
 * @typedef {object} BackupCodec
 * @property {(path: string, passphrase: string) => Promise<ArchiveWriter>} createArchive
 * @property {(path: string) => Promise<void>} checkHeader Rejects a file of another
 *   kind, without a passphrase.
 * @property {(path: string, passphrase: string) => Promise<ArchiveReader>} openArchive
 *   Rejects with BAD_PASSPHRASE, BACKUP_DAMAGED or NOT_A_BACKUP.
 *
 * @typedef {object} ArchiveWriter
 * @property {(name: string, bytes: Uint8Array, crc32?: number) => Promise<void>} addMember
 * @property {() => Promise<void>} finishArchive
 *
 * @typedef {object} ArchiveReader
 * @property {number} byteCount
 * @property {(name: string) => boolean} hasMember
 * @property {(name: string) => Promise<{ bytes: Uint8Array, crc32: number }>} readMember
 */

/** @returns {BackupCodec} */
export const createBackupCodec = ({ crypto, fileSystem }) => ({
  createArchive: async (path, passphrase) => {
    let fileSize = 0;
    const ageWriter = await createAgeWriter(crypto, passphrase, block => {
      fileSize += block.length;
      assertBackupSize(fileSize, 'EXPORT_TOO_LARGE');
      return fileSystem.appendFile(path, block);
    });
    const zipWriter = createZipWriter(ageWriter.writeBytes);

    return {
      addMember: zipWriter.addMember,
      finishArchive: async () => {
        await zipWriter.finishArchive();
        await ageWriter.finishStream();
      },
    };
  },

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
