import {
  getFieldValueError,
  getTextError,
  needsDetails,
} from '../../src/domain/fieldValidation';
import { buildEntry, buildField } from '../support/builders';

const CHOICE = {
  kind: 'choice',
  options: [
    { id: 1, label: 'Home', archivedAt: null },
    { id: 2, label: 'Office', archivedAt: 1 },
  ],
};

describe('getFieldValueError', () => {
  it.each([
    [0, { min: 0, max: 10 }],
    [10, { min: 0, max: 10 }],
    [1, CHOICE],
    [undefined, {}],
    [undefined, { required: true, archivedAt: 1 }],
  ])('accepts %s for %j', (value, properties) => {
    expect(getFieldValueError(buildField(properties), value)).toBeNull();
  });

  it.each([
    ['NUMBER_OUT_OF_RANGE', 10.1, { min: 0, max: 10 }],
    ['NUMBER_BELOW_MIN', -1, { min: 0 }],
    ['NUMBER_ABOVE_MAX', 1, { max: 0 }],
    ['NUMBER_INVALID', Infinity, {}],
    ['CHOICE_INVALID', 2, CHOICE],
    ['CHOICE_INVALID', 3, CHOICE],
    ['FIELD_REQUIRED', undefined, { required: true }],
  ])('returns %s for %s', (code, value, properties) => {
    expect(getFieldValueError(buildField(properties), value).code).toBe(code);
  });
});

describe('getTextError', () => {
  it('counts an astral character once', () => {
    expect(getTextError('🌳'.repeat(2000))).toBeNull();
  });

  it('rejects 2,001 code points', () => {
    expect(getTextError('a'.repeat(2001)).code).toBe('ENTRY_TEXT_TOO_LONG');
  });
});

describe('needsDetails', () => {
  const group = { fields: [buildField({ required: true })] };

  it.each([
    [true, { state: 'stopped' }],
    [true, { state: 'autoStopped' }],
    [false, { values: { amount: 0 } }],
    [false, { end: null }],
  ])('returns %s for an entry with %j', (expected, properties) => {
    expect(needsDetails(buildEntry(properties), group)).toBe(expected);
  });
});
