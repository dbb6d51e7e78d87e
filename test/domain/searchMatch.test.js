import { getMatchExcerpt, getSearchTerm } from '../../src/domain/searchMatch';

describe('getSearchTerm', () => {
  it('removes case, accents and surplus whitespace', () => {
    expect(getSearchTerm('  CAFÉ   Noir ')).toBe('cafe noir');
  });
});

describe('getMatchExcerpt', () => {
  it.each([
    ['At the Café today', 'cafe', ['At the ', 'Café', ' today']],
    ['Cafe\u0301 noir', 'cafe', ['', 'Cafe\u0301', ' noir']],
    ['Große Straße 5', 'strasse', ['Große ', 'Straße', ' 5']],
    ['🌲🌲 pine 🌲', 'pine', ['🌲🌲 ', 'pine', ' 🌲']],
    ['오늘 커피 한잔', getSearchTerm('커피'), ['오늘 ', '커피', ' 한잔']],
    ['One\n\ntwo', 'two', ['One ', 'two', '']],
    ['A long\n\nwalk home', 'long walk', ['A ', 'long walk', ' home']],
    ['No match', 'tea', ['', '', 'No match']],
  ])('splits %j at %j', (text, term, [before, match, after]) => {
    expect(getMatchExcerpt(text, term)).toEqual({ before, match, after });
  });

  it('starts at a word shortly before a late match', () => {
    const text = `${'filler '.repeat(500)}needle`;

    expect(getMatchExcerpt(text, 'needle').before).toBe(
      '…filler filler filler filler ',
    );
  });
});
