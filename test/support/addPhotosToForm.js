import { pressButton, pressButtonWithoutWaiting } from './renderApp';

/** Picks `images` from the library, through the PhotoInput on the screen. */
export const addPhotosToForm = async ({ services }, images) => {
  services.imagePicker.state.images = images;
  await pressButton('Add a photo');
  await pressButtonWithoutWaiting('Choose from library');
};
