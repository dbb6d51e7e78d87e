import { getButton } from './fixtures';

export const openGroupEditor = async (page, groupName) => {
  await getButton(page, `Options for ${groupName}`).click();
  await getButton(page, 'Edit group').click();
};
