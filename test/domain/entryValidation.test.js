import { listEntryErrors } from '../../src/domain/entryValidation';
import { buildEntry, buildField, parseTime } from '../support/builders';

describe('listEntryErrors for an unchanged entry that ends after now', () => {
  it.each([
    [false, []],
    [true, ['FIELD_REQUIRED']],
  ])(
    'with validatesAllFields %s returns %j',
    (validatesAllFields, expectedCodes) => {
      const entry = buildEntry({ end: '16:00' });

      const errors = listEntryErrors(entry, {
        fields: [buildField({ required: true })],
        savedEntry: entry,
        now: parseTime('14:30'),
        validatesAllFields,
      });

      expect(errors.map(({ error }) => error.code)).toEqual(expectedCodes);
    },
  );
});
