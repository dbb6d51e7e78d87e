/** `random` is a seeded function that returns a number from 0 up to 1. */

const UUID_TEMPLATE = 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx';
const HEX_DIGITS = '0123456789abcdef';

export const pickRandomItem = (random, items) =>
  items[Math.floor(random() * items.length)];

export const pickRandomNumber = (random, { min, max }) =>
  min + random() * (max - min);

export const createRandomUuid = random =>
  UUID_TEMPLATE.replaceAll('x', () => pickRandomItem(random, HEX_DIGITS));
