import { expect } from '@playwright/test';
import { chooseFiles } from './fileActions';
import { getButton } from './fixtures';

export const saveEntrySheet = async page => {
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
};

export const logCoffeeWithPhoto = async (page, jpeg) => {
  await getButton(page, 'Log Coffee').click();
  await getButton(page, 'Add a photo').click();
  await chooseFiles(page, 'Choose from library', { 'photo.jpg': jpeg });
  await getButton(page, 'View photo 1').waitFor();
  await getButton(page, 'Save').click();
};
