import { assertBackupSize } from './backupAssertions';
import { createBackupCodec } from './backupCodec';

// Recovery opens a new store between picking a file and restoring it. That
// store's launch cleanup must not delete the copy.
const pickersInUse = new WeakSet();

/**
 * Resolves to `{ path, name, byteCount }` of a temporary copy of the file that the
 * user picks, or to null. The copy exists until `deleteBackupCopy`.
 */
export const pickBackupFile = async services => {
  const { documentPicker, fileSystem } = services;
  await documentPicker.deleteTemporaryFiles();
  pickersInUse.add(documentPicker);

  const pickedFile = await documentPicker.pickDocument();
  if (pickedFile === null) {
    return null;
  }
  // A provider need not report the size, so the copy is checked too.
  assertBackupSize(pickedFile.byteCount ?? 0, 'BACKUP_TOO_LARGE');
  const path = await documentPicker.copyDocument(pickedFile.uri);
  const byteCount = await fileSystem.getFileSize(path);
  assertBackupSize(byteCount, 'BACKUP_TOO_LARGE');

  await createBackupCodec(services).checkHeader(path);
  return { path, name: pickedFile.name, byteCount };
};

export const deleteBackupCopy = ({ documentPicker }) => {
  pickersInUse.delete(documentPicker);
  return documentPicker.deleteTemporaryFiles();
};

export const deleteAbandonedBackupCopy = async services => {
  if (!pickersInUse.has(services.documentPicker)) {
    await deleteBackupCopy(services);
  }
};
