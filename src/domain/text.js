const COMBINING_MARKS = /[\u0300-\u036f]/g;

// Unicode decomposes none of these, but people type them as plain letters.
const SEARCH_EQUIVALENTS = {
  æ: 'ae',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const EQUIVALENT_CHARACTERS = new RegExp(
  `[${Object.keys(SEARCH_EQUIVALENTS).join('')}]`,
  'g',
);

/** Length limits count code points, so an astral character counts once. */
export const countCodePoints = text => Array.from(text).length;

export const collapseWhitespace = text => text.replace(/\s+/g, ' ');

/**
 * Removes case, accents and line breaks. The `search_text` columns store its
 * result, so a change to it needs a migration.
 */
export const normalizeSearchText = text =>
  collapseWhitespace(text.normalize('NFKD'))
    .replace(COMBINING_MARKS, '')
    .toLowerCase()
    .replace(EQUIVALENT_CHARACTERS, character => SEARCH_EQUIVALENTS[character]);
