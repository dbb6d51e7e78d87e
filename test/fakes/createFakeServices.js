import { createFakeDeviceServices } from './createFakeDeviceServices';
import { createFakeDocumentPicker } from './fakeDocumentPicker';
import { createFakeFileSystem } from './fakeFileSystem';
import { createFakeImagePicker } from './fakeImagePicker';
import { createFakeImageResizer } from './fakeImageResizer';
import { createFakeStorage } from './fakeStorage';
import { createNodeCrypto } from './nodeCrypto';

/** Every service that runs without React Native. */
export const createFakeServices = timeZone => {
  const fileSystem = createFakeFileSystem();

  return {
    ...createFakeDeviceServices(timeZone),
    crypto: createNodeCrypto(),
    fileSystem,
    documentPicker: createFakeDocumentPicker(fileSystem),
    imagePicker: createFakeImagePicker(fileSystem),
    imageResizer: createFakeImageResizer(fileSystem),
    storage: createFakeStorage(fileSystem),
  };
};
