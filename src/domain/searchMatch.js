import { bisector, range } from 'd3-array';
import { collapseWhitespace, normalizeSearchText } from './text';

const MAX_LEADING_CODE_POINTS = 32;
const MAX_TRAILING_CODE_POINTS = 160;

export const getSearchTerm = input => normalizeSearchText(input).trim();

/** Normalisation changes lengths, so the indexes of a match are mapped back. */
const findMatchRange = (codePoints, term) => {
  const normalizePrefix = length =>
    normalizeSearchText(codePoints.slice(0, length).join(''));
  const matchIndex = normalizePrefix(codePoints.length).indexOf(term);
  if (matchIndex === -1) {
    return { startIndex: 0, endIndex: 0 };
  }

  const prefixLengths = range(1, codePoints.length + 1);
  const { right } = bisector(length => normalizePrefix(length).length);
  const getSourceIndex = normalizedIndex =>
    right(prefixLengths, normalizedIndex);
  const lastIndex = getSourceIndex(matchIndex + term.length - 1);

  return {
    startIndex: getSourceIndex(matchIndex),
    // This includes the combining marks that follow the last character.
    endIndex: getSourceIndex(normalizePrefix(lastIndex + 1).length),
  };
};

/**
 * Returns a single-line excerpt of `text` around the first match of `term`.
 * Without one, `match` is empty and the excerpt starts where `text` does.
 *
 * @returns {{ before: string, match: string, after: string }}
 */
export const getMatchExcerpt = (text, term) => {
  const codePoints = Array.from(text);
  const { startIndex, endIndex } = findMatchRange(codePoints, term);
  const getText = (from, to) =>
    collapseWhitespace(codePoints.slice(from, to).join(''));
  const fromIndex = Math.max(0, startIndex - MAX_LEADING_CODE_POINTS);
  const toIndex = endIndex + MAX_TRAILING_CODE_POINTS;
  const before = getText(fromIndex, startIndex);
  const after = getText(endIndex, toIndex);

  return {
    before: fromIndex > 0 ? `…${before.replace(/^\S* /, '')}` : before,
    match: getText(startIndex, endIndex),
    after: toIndex < codePoints.length ? `${after}…` : after,
  };
};
