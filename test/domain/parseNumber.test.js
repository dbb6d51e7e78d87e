import { formatNumberInput, parseNumber } from '../../src/domain/parseNumber';

const LOCALES = {
  GB: { decimalSeparator: '.', groupingSeparator: ',' },
  DE: { decimalSeparator: ',', groupingSeparator: '.' },
  FR: { decimalSeparator: ',', groupingSeparator: '\u202f' },
};

describe('parseNumber', () => {
  it.each([
    ['2,7', 'GB', 2.7],
    [' 2.7 ', 'GB', 2.7],
    ['2.7', 'DE', 2.7],
    ['0', 'GB', 0],
    ['.5', 'GB', 0.5],
    ['5.', 'GB', 5],
    ['+4', 'GB', 4],
    ['-3', 'GB', -3],
    ['−3', 'GB', -3],
    ['0,125', 'GB', 0.125],
    ['1.200', 'GB', 1.2],
    ['1,200', 'DE', 1.2],
    ['1,200', 'FR', 1.2],
    ['1 200', 'GB', 1200],
    ['1\u202f200,5', 'FR', 1200.5],
    ['1,200.5', 'GB', 1200.5],
    ['1.200,5', 'DE', 1200.5],
    ['1,200,000', 'GB', 1200000],
  ])('parses "%s" in %s as %d', (text, countryCode, value) => {
    expect(parseNumber(text, LOCALES[countryCode])).toEqual({
      value,
      error: null,
    });
  });

  it.each(['', '  '])('returns no value for blank text "%s"', text => {
    expect(parseNumber(text, LOCALES.GB)).toEqual({ value: null, error: null });
  });

  it.each(['2,7,1', '1e999', 'abc', '0x10', 'Infinity', '-', '1 2', '1,200,5'])(
    'rejects "%s"',
    text => {
      expect(parseNumber(text, LOCALES.GB).error.code).toBe('NUMBER_INVALID');
    },
  );

  it.each([
    ['1,200', 'GB', '1.200'],
    ['1.200', 'DE', '1,200'],
  ])('reports "%s" as ambiguous in %s', (text, countryCode, decimal) => {
    expect(parseNumber(text, LOCALES[countryCode]).error).toMatchObject({
      code: 'NUMBER_AMBIGUOUS',
      params: { integer: '1200', decimal },
    });
  });

  it('rejects more digits than a double represents', () => {
    const { error } = parseNumber('1234567890123456', LOCALES.GB);

    expect(error.code).toBe('NUMBER_TOO_LONG');
  });
});

describe('formatNumberInput', () => {
  it.each([
    [1200, 'GB', '1200'],
    [1.234, 'DE', '1,234'],
    [-0.0000001, 'GB', '-0.0000001'],
  ])('formats %d in %s as "%s"', (value, countryCode, text) => {
    expect(formatNumberInput(value, LOCALES[countryCode])).toBe(text);
  });
});
