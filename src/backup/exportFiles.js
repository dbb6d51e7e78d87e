import { AppError } from '../domain/AppError';
import { getLocalDate } from '../domain/localTime';

const getExportDirectory = fileSystem =>
  `${fileSystem.getCacheDirectory()}/exports`;

export const deleteExportFiles = ({ fileSystem }) =>
  fileSystem.deletePath(getExportDirectory(fileSystem));

/** Resolves to an unused temporary path. iOS saves a file under its own name. */
export const prepareExportFile = async (services, { extension, mimeType }) => {
  const { clock, fileSystem } = services;
  const directory = getExportDirectory(fileSystem);
  const date = getLocalDate(clock, clock.getTimeZone(), clock.getCurrentTime());
  const fileName = `hourgrove-${date}.${extension}`;

  await deleteExportFiles(services);
  await fileSystem.createDirectory(directory);
  return { path: `${directory}/${fileName}`, fileName, mimeType };
};

/** Shows the save dialog. Resolves to false when the user cancels it. */
export const saveExportFile = ({ documentPicker }, file) =>
  documentPicker.saveDocument(file).catch(error => {
    throw new AppError('EXPORT_NOT_SAVED', error.message);
  });
