import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../src/domain/durations';
import { buildEntry } from '../support/builders';
import { getPickerText, openCompare } from '../support/compareActions';
import { buildTimedEntry, YESTERDAY } from '../support/comparisonFixtures';

const ENTRIES = [
  buildTimedEntry('deep-work', YESTERDAY, '09:00-12:00'),
  buildTimedEntry('deep-work', YESTERDAY, '15:00-17:00'),
  buildEntry({ start: '08:30', end: null }),
];

describe('comparing today at 10:00 with yesterday', () => {
  it('counts only 00:00 to 10:00 in both totals', async () => {
    await openCompare(ENTRIES, { now: '10:00' });

    expect(getPickerText('First day')).toBe('Yesterday, 1h');
    expect(getPickerText('Second day')).toBe('Today, 1h 30m');
    expect(screen.getByText('Both days count up to 10:00')).toBeOnTheScreen();
  });

  it('advances the cut-off of both days with the clock', async () => {
    const { advanceTime } = await openCompare(ENTRIES, { now: '10:00' });

    await advanceTime(MINUTE_MS);

    expect(getPickerText('First day')).toBe('Yesterday, 1h 1m');
    expect(getPickerText('Second day')).toBe('Today, 1h 31m');
  });
});
