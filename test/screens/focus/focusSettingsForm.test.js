import { DEFAULT_SETTINGS } from '../../../src/domain/settings';
import {
  FOCUS_SETTINGS_SCHEMA,
  getFormValues,
} from '../../../src/screens/focus/focusSettingsForm';

const parseField = (name, text) =>
  FOCUS_SETTINGS_SCHEMA.safeParse({
    ...getFormValues(DEFAULT_SETTINGS.focus),
    [name]: text,
  });

describe('FOCUS_SETTINGS_SCHEMA', () => {
  it.each([
    ['dailyGoal', 1, 20],
    ['focusMin', 5, 90],
    ['shortMin', 1, 30],
    ['longMin', 5, 60],
    ['longEvery', 2, 8],
  ])('limits %s to the range %i to %i', (name, min, max) => {
    const results = [min - 1, min, max, max + 1].map(
      value => parseField(name, String(value)).success,
    );

    expect(results).toEqual([false, true, true, false]);
  });

  it.each(['', 'abc', '25.5', '25,5', '-25', '1e1'])(
    'rejects the duration "%s"',
    text => {
      expect(parseField('focusMin', text).error.issues).toMatchObject([
        { message: 'Enter a whole number from 5 to 90.' },
      ]);
    },
  );

  it('ignores spaces around a number', () => {
    expect(parseField('focusMin', ' 45 ').data.focusMin).toBe(45);
  });

  it.each([
    [40, true],
    [41, false],
  ])('validates a goal label of %i code points as %s', (length, isValid) => {
    expect(parseField('goalLabel', '🌳'.repeat(length)).success).toBe(isValid);
  });
});
