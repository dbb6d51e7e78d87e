const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Length limits count code points, so an astral character counts once. */
export const countCodePoints = text => Array.from(text).length;

/** Removes case and accents. Stored `search_text` columns depend on it. */
export const normalizeSearchText = text =>
  text.normalize('NFKD').replace(COMBINING_MARKS, '').toLowerCase();
