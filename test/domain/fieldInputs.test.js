import {
  parseFieldInputs,
  stepNumberInput,
} from '../../src/domain/fieldInputs';
import { buildField } from '../support/builders';

const locale = { decimalSeparator: '.', groupingSeparator: ',' };

const parseInput = (kind, input) =>
  parseFieldInputs([buildField({ kind })], { amount: input }, locale);

describe('parseFieldInputs', () => {
  it.each([
    ['number', ' '],
    ['text', ' '],
    ['choice', null],
    ['photo', []],
  ])('omits an empty %s input', (kind, input) => {
    expect(parseInput(kind, input)).toEqual({ values: {}, errors: {} });
  });

  it.each([
    ['number', '0', 0],
    ['text', ' Oat milk ', 'Oat milk'],
    ['choice', 2, 2],
    ['photo', ['photo-1'], ['photo-1']],
  ])('returns the value of a %s input', (kind, input, value) => {
    expect(parseInput(kind, input).values).toEqual({ amount: value });
  });
});

describe('stepNumberInput', () => {
  it.each([
    { input: '', direction: 1, range: {}, expected: '1' },
    { input: '10,1', direction: -1, range: {}, expected: '9.1' },
    { input: '10', direction: 1, range: { max: 10 }, expected: '10' },
    { input: '0', direction: -1, range: { min: 0 }, expected: '0' },
    { input: '', direction: 1, range: { min: 35 }, expected: '35' },
    { input: '240', direction: 1, range: { max: 2000 }, expected: '250' },
  ])(
    'steps "$input" by $direction to $expected within $range',
    ({ input, direction, range, expected }) => {
      const field = buildField(range);

      expect(stepNumberInput({ field, input, direction, locale })).toBe(
        expected,
      );
    },
  );
});
