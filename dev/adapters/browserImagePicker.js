import { createFakeImagePicker } from '../../test/fakes/fakeImagePicker';
import { selectFiles } from './selectFiles';

/** The fake picker, with a file input as both the camera and the library. */
export const createBrowserImagePicker = fileSystem => {
  const picker = createFakeImagePicker(fileSystem);

  return {
    ...picker,
    pickImages: async request => {
      if (!picker.state.error) {
        const files = await selectFiles({
          accept: 'image/*',
          multiple: request.source === 'library',
        });
        picker.state.images = files.map(({ bytes }) => bytes);
      }
      return picker.pickImages(request);
    },
  };
};
