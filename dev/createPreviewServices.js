import { createFakeDeviceServices } from '../test/fakes/createFakeDeviceServices';
import { createBrowserCrypto } from './adapters/browserCrypto';
import { createBrowserDateTimePicker } from './adapters/browserDateTimePicker';
import { createBrowserDocumentPicker } from './adapters/browserDocumentPicker';
import { createBrowserFileSystem } from './adapters/browserFileSystem';
import { createBrowserImagePicker } from './adapters/browserImagePicker';
import { createBrowserImageResizer } from './adapters/browserImageResizer';
import { createBrowserStorage } from './adapters/browserStorage';

export const createPreviewServices = () => {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const deviceServices = createFakeDeviceServices(timeZone);
  const fileSystem = createBrowserFileSystem();

  const { enterBackground, enterForeground } = deviceServices.appState.state;
  document.addEventListener('visibilitychange', () =>
    document.hidden ? enterBackground() : enterForeground(),
  );

  return {
    ...deviceServices,
    crypto: createBrowserCrypto(),
    dateTimePicker: createBrowserDateTimePicker(),
    fileSystem,
    documentPicker: createBrowserDocumentPicker(fileSystem),
    imagePicker: createBrowserImagePicker(fileSystem),
    imageResizer: createBrowserImageResizer(fileSystem),
    storage: createBrowserStorage(fileSystem),
  };
};
