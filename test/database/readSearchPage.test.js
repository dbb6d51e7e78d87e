import { range } from 'd3-array';
import {
  INITIAL_SEARCH_CURSOR,
  readSearchPage,
} from '../../src/database/readSearchPage';
import { addDays } from '../../src/domain/localTime';
import { getSearchTerm } from '../../src/domain/searchMatch';
import {
  BASIC_CATALOG,
  buildEntry,
  buildMoment,
  buildReflection,
  TODAY,
} from '../support/builders';
import { createTestContext } from '../support/createTestContext';

/** Returns the result ids of each page. */
const searchPages = async (input, records) => {
  const { readDatabase } = await createTestContext({
    records: { ...BASIC_CATALOG, ...records },
  });
  const readPage = cursor =>
    readDatabase(context =>
      readSearchPage(context, { term: getSearchTerm(input), cursor }),
    );

  const pages = [await readPage(INITIAL_SEARCH_CURSOR)];
  while (pages.at(-1).nextCursor !== null) {
    pages.push(await readPage(pages.at(-1).nextCursor));
  }
  return pages.map(page => page.results.map(result => result.record.id));
};

describe('matching', () => {
  it.each([
    [
      'an activity name',
      { entries: [buildMoment({ id: 'match' }), buildEntry()] },
    ],
    ['a note', { entries: [buildEntry({ id: 'match', note: 'No coffee' })] }],
    [
      'a text value',
      {
        entries: [
          buildEntry({ id: 'match', values: { drink: 'Iced coffee' } }),
        ],
      },
    ],
    [
      'a reflection',
      { reflections: [buildReflection({ id: 'match', text: 'Less coffee' })] },
    ],
    [
      'an entry older than 24 months',
      { entries: [buildMoment({ id: 'match', start: '2015-05-01T09:00' })] },
    ],
  ])('finds %s', async (_name, records) => {
    expect(await searchPages('coff', records)).toEqual([['match']]);
  });

  it.each([
    ['CAFÉ', 'cafe', 'cake'],
    ['cafe', 'CAFÉ', 'cake'],
    ['МОРЕ', 'море', 'гора'],
    ['5%', '5% done', '50 done'],
    ['long walk', 'A long\nwalk', 'longwalk'],
    ['long  walk', 'A long  walk', 'longwalk'],
    ['a_b', 'a_b', 'axb'],
    ["it's", 'It’s fine', 'its'],
    ['\\', 'a\\b', 'ab'],
  ])(
    'matches %j with %j and not with %j',
    async (input, matchingNote, otherNote) => {
      const entries = [
        buildEntry({ id: 'match', note: matchingNote }),
        buildEntry({ id: 'other', note: otherNote }),
      ];

      expect(await searchPages(input, { entries })).toEqual([['match']]);
    },
  );

  it('does not match a phrase across a note and a text value', async () => {
    const entries = [buildEntry({ note: 'long', values: { route: 'walk' } })];

    expect(await searchPages('long walk', { entries })).toEqual([[]]);
  });

  it('returns an entry once when its name and its note both match', async () => {
    const entries = [buildMoment({ id: 'match', note: 'Good coffee' })];

    expect(await searchPages('coffee', { entries })).toEqual([['match']]);
  });
});

describe('paging', () => {
  it('merges names, notes and reflections newest first across pages and years', async () => {
    const dates = range(25).map(index => addDays(TODAY, -50 * index));
    const entries = dates.flatMap(date => [
      buildMoment({ id: `name-${date}`, start: `${date}T08:00` }),
      buildEntry({
        id: `note-${date}`,
        start: `${date}T09:00`,
        end: `${date}T10:00`,
        note: 'coffee',
      }),
    ]);
    const reflections = dates.map(date =>
      buildReflection({ id: `reflection-${date}`, date, text: 'coffee' }),
    );

    const pages = await searchPages('coffee', { entries, reflections });

    expect(pages.flat()).toEqual(
      dates.flatMap(date => [
        `reflection-${date}`,
        `note-${date}`,
        `name-${date}`,
      ]),
    );
  });

  it.each([
    ['entries', id => buildMoment({ id })],
    ['reflections', id => buildReflection({ id, text: 'coffee' })],
  ])(
    'neither skips nor repeats %s with equal times',
    async (type, buildRecord) => {
      const ids = range(10, 75).map(String);

      const pages = await searchPages('coffee', {
        [type]: ids.map(buildRecord),
      });

      expect(pages.flat().sort()).toEqual(ids);
    },
  );

  it('has no empty page after a full one', async () => {
    const entries = range(60).map(index => buildMoment({ id: String(index) }));

    const pages = await searchPages('coffee', { entries });

    expect(pages.map(page => page.length)).toEqual([30, 30]);
  });
});
