import cityTable from '../../assets/cities.json';
import { normalizeSearchText } from '../domain/text';

const MAX_RESULT_COUNT = 12;
const MAX_ABBREVIATION_LENGTH = 3;
const WORD_SEPARATORS = /[\s,.-]+/;

// Parsed on the first search, so that launch does not pay for the list.
let searchIndex = null;

const getSearchIndex = () => {
  searchIndex ??= {
    rows: cityTable.rows.split('\n'),
    regionTexts: cityTable.regions.map(normalizeSearchText),
  };
  return searchIndex;
};

const splitWords = text => text.split(WORD_SEPARATORS).filter(Boolean);

const hasWordPrefix = (text, prefix) =>
  splitWords(text).some(word => word.startsWith(prefix));

const findCities = ([firstWord, ...otherWords]) => {
  if (firstWord === undefined) {
    return [];
  }

  const { rows, regionTexts } = getSearchIndex();
  const cities = [];
  for (const row of rows.filter(text => text.includes(firstWord))) {
    const [searchName, name, regionIndex, lat, lon] = row.split('\t');
    const fullText = `${searchName} ${regionTexts[regionIndex]}`;
    if (
      hasWordPrefix(searchName, firstWord) &&
      otherWords.every(word => hasWordPrefix(fullText, word))
    ) {
      cities.push({
        name,
        region: cityTable.regions[regionIndex],
        lat: Number(lat),
        lon: Number(lon),
      });
    }
    if (cities.length === MAX_RESULT_COUNT) {
      break;
    }
  }
  return cities;
};

/**
 * Returns the most populous cities that have a word starting with the query's
 * first word. Later words can also match the region, as in "Paris, Texas".
 */
export const searchCities = query => {
  const words = splitWords(normalizeSearchText(query));
  const cities = findCities(words);
  // The list has no abbreviations of regions, such as "NY" or "UK".
  const endsWithAbbreviation =
    words.length > 1 && words.at(-1).length <= MAX_ABBREVIATION_LENGTH;
  return cities.length === 0 && endsWithAbbreviation
    ? findCities(words.slice(0, -1))
    : cities;
};
