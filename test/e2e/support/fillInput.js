import { getControl } from './fixtures';

export const fillInput = (page, label, text) =>
  getControl(page, 'textbox', label).fill(text);
