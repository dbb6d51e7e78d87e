import { screen } from '@testing-library/react-native';
import { deleteGroup } from '../../../src/commands/groupCommands';
import { TODAY } from '../../support/builders';
import {
  getPickerText,
  openCompare,
  pickActivity,
  pickDay,
} from '../../support/compareActions';
import {
  buildCoffees,
  buildTimedEntry,
  CHANGED_DAY_ENTRIES,
  READ_AND_RUN_ENTRIES,
  YESTERDAY,
} from '../../support/comparisonFixtures';
import { pressButton, pressControl } from '../../support/renderApp';

describe('Two days', () => {
  it('opens on the top difference, yesterday against today', async () => {
    await openCompare(CHANGED_DAY_ENTRIES);

    expect(getPickerText('Activity')).toBe('Run');
    expect(getPickerText('First day')).toBe('Yesterday, 20m');
    expect(getPickerText('Second day')).toBe('Today, 45m');
  });

  it('opens on the most-logged activity if there is no difference', async () => {
    await openCompare([
      buildTimedEntry('read', YESTERDAY, '07:00-07:30'),
      buildTimedEntry('read', TODAY, '07:00-07:30'),
    ]);

    expect(getPickerText('Activity')).toBe('Read');
  });

  it('lists each difference with its shift and delta', async () => {
    await openCompare(CHANGED_DAY_ENTRIES);

    const rows = screen.getAllByRole('button', { name: /, (up|down) / });

    expect(rows[0]).toHaveTextContent(/^Run.*Started 20m earlier.*\+25m$/);
    expect(rows[1]).toHaveTextContent(/^Meeting.*2h 6m later.*−1h 18m$/);
    expect(rows[2]).toHaveTextContent(/^Deep work.*1h 15m earlier.*\+1h 10m$/);
  });

  it('names the day of an activity that is logged on one day', async () => {
    await openCompare(READ_AND_RUN_ENTRIES);

    expect(screen.getByText('Yesterday only')).toBeOnTheScreen();
  });

  it('shows the unchanged count of a moment that only shifted', async () => {
    await openCompare([
      ...buildCoffees(YESTERDAY, ['08:00', '13:00']),
      ...buildCoffees(TODAY, ['08:30', '13:00']),
    ]);

    expect(
      screen.getByRole('button', { name: 'Coffee, Still 2 times' }),
    ).toHaveTextContent(/First one 30m later/);
  });

  it('selects the activity of a pressed difference', async () => {
    await openCompare(CHANGED_DAY_ENTRIES);

    await pressButton('Meeting, down 1h 18m');

    expect(getPickerText('Activity')).toBe('Meeting');
  });

  it('shows counts for a moment activity', async () => {
    await openCompare([
      ...CHANGED_DAY_ENTRIES,
      ...buildCoffees(TODAY, ['08:00', '13:00']),
    ]);

    await pickActivity('Activity', 'Coffee');

    expect(getPickerText('Second day')).toBe('Today, 2 times');
  });

  it('compares two past days without a cut-off', async () => {
    await openCompare(READ_AND_RUN_ENTRIES);
    await pickActivity('Activity', 'Read');

    await pickDay('Second day', '2027-01-12');

    expect(getPickerText('Second day')).toBe('12 Jan, 30m');
    expect(screen.queryByText(/count up to/)).not.toBeOnTheScreen();
  });

  it('keeps the default activity when a date changes', async () => {
    await openCompare(READ_AND_RUN_ENTRIES);

    await pickDay('Second day', '2027-01-12');

    expect(getPickerText('Activity')).toBe('Run');
  });

  it('keeps its selection while the other mode is open', async () => {
    await openCompare(CHANGED_DAY_ENTRIES);
    await pickActivity('Activity', 'Meeting');

    await pressControl('radio', 'Two activities');
    await pressControl('radio', 'Two days');

    expect(getPickerText('Activity')).toBe('Meeting');
  });

  it('describes the chart in the device’s clock format', async () => {
    await openCompare([buildTimedEntry('run', TODAY, '11:30-12:15')], {
      serviceStates: { locale: { uses24HourClock: false } },
    });

    expect(screen.getByRole('img')).toHaveAccessibleName(
      'Running totals by time of day. Yesterday: nothing logged. ' +
        'Today: 45m between 11:30 AM and 12:15 PM. Both days count up to 2:30 PM',
    );
  });

  it('replaces a picked activity that is deleted', async () => {
    const { runCommand } = await openCompare(CHANGED_DAY_ENTRIES);
    await pickActivity('Activity', 'Run');

    await runCommand(deleteGroup, { groupId: 'leisure' });

    expect(getPickerText('Activity')).toBe('Deep work');
    expect(
      screen.getByText('An activity you picked was deleted'),
    ).toBeOnTheScreen();
  });

  it('shows the medical disclaimer', async () => {
    await openCompare(CHANGED_DAY_ENTRIES);

    expect(screen.getByText(/not medical advice/)).toBeOnTheScreen();
  });
});

describe('Two days without differences', () => {
  it('reports changes below the threshold', async () => {
    await openCompare([
      buildTimedEntry('run', YESTERDAY, '07:00-07:30'),
      buildTimedEntry('run', TODAY, '07:05-07:40'),
    ]);

    expect(screen.getByText('Nothing changed much')).toBeOnTheScreen();
  });

  it('reports the same date on both sides', async () => {
    await openCompare(CHANGED_DAY_ENTRIES);

    await pickDay('First day', TODAY);

    expect(screen.getByText('That’s the same day twice')).toBeOnTheScreen();
  });

  it('reports that no entry precedes the cut-off', async () => {
    await openCompare(READ_AND_RUN_ENTRIES, { now: '00:00' });

    expect(
      screen.getByText('Nothing logged by this time of day'),
    ).toBeOnTheScreen();
  });

  it('reports two past days without entries', async () => {
    await openCompare([]);

    await pickDay('Second day', '2027-01-12');

    expect(screen.getByText('Nothing logged on these days')).toBeOnTheScreen();
  });

  it('links to Today if there is no activity', async () => {
    await openCompare([], { records: {} });

    await pressButton('Go to Today');

    expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
  });
});
