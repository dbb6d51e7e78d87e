import { screen } from '@testing-library/react-native';
import { deleteGroup } from '../../../src/commands/groupCommands';
import { buildActivity, buildGroup, TODAY } from '../../support/builders';
import {
  getPickerText,
  openCompare,
  pickActivity,
} from '../../support/compareActions';
import {
  buildCoffees,
  buildTimedEntry,
  READ_AND_RUN_ENTRIES,
} from '../../support/comparisonFixtures';
import { pressButton, pressControl } from '../../support/renderApp';

const openTwoActivities = async (entries, options) => {
  const testContext = await openCompare(entries, options);
  await pressControl('radio', 'Two activities');
  return testContext;
};

describe('Two activities', () => {
  it('opens on the two most-logged activities', async () => {
    await openTwoActivities(READ_AND_RUN_ENTRIES);

    expect(getPickerText('First activity')).toBe('Read, 1h');
    expect(getPickerText('Second activity')).toBe('Run, 45m');
  });

  it('states the three differences', async () => {
    await openTwoActivities(READ_AND_RUN_ENTRIES);

    expect(screen.getByText('Read has 15m more')).toBeOnTheScreen();
    expect(screen.getByText('Read was logged on 1 more day')).toBeOnTheScreen();
    expect(screen.getByText('Run starts 14h earlier')).toBeOnTheScreen();
  });

  it('describes the peak hour of each series', async () => {
    await openTwoActivities(READ_AND_RUN_ENTRIES);

    expect(screen.getByRole('img')).toHaveAccessibleName(
      'Time by hour of day. Read: most in the hour from 21:00, 1h. ' +
        'Run: most in the hour from 07:00, 45m.',
    );
  });

  it('shows the cut-off of a range that includes today', async () => {
    await openTwoActivities(READ_AND_RUN_ENTRIES);

    expect(
      screen.getByText('Today counts up to 14:30 for both'),
    ).toBeOnTheScreen();
  });

  it('shows no cut-off for a past range', async () => {
    await openTwoActivities(READ_AND_RUN_ENTRIES);

    await pressButton(/^Previous/);

    expect(screen.queryByText(/counts up to/)).not.toBeOnTheScreen();
  });

  it('totals the same activities over a shorter range', async () => {
    await openTwoActivities([
      ...READ_AND_RUN_ENTRIES,
      buildTimedEntry('run', '2027-01-07', '07:00-09:00'),
    ]);

    await pressControl('radio', 'Week');

    expect(getPickerText('First activity')).toBe('Run, 45m');
  });

  it('compares a moment and a timed activity by entry count', async () => {
    await openTwoActivities([
      ...READ_AND_RUN_ENTRIES,
      ...buildCoffees(TODAY, ['08:00', '10:00', '13:00']),
    ]);

    await pickActivity('Second activity', 'Coffee');

    expect(screen.getByText('Coffee has 1 more entry')).toBeOnTheScreen();
    expect(screen.getByText(/^A moment has no length/)).toBeOnTheScreen();
  });

  it('shows no median start for an activity without entries', async () => {
    await openTwoActivities(READ_AND_RUN_ENTRIES);

    await pickActivity('Second activity', 'Meeting');

    expect(
      screen.getByText('Typical first start: 21:00 vs none'),
    ).toBeOnTheScreen();
  });

  it('replaces picked activities that are deleted', async () => {
    const { runCommand } = await openTwoActivities(READ_AND_RUN_ENTRIES);
    await pickActivity('Second activity', 'Meeting');

    await runCommand(deleteGroup, { groupId: 'leisure' });

    expect(getPickerText('First activity')).toBe('Deep work, 0m');
  });
});

describe('Two activities without differences', () => {
  it('reports the same activity on both sides', async () => {
    await openTwoActivities(READ_AND_RUN_ENTRIES);

    await pickActivity('First activity', 'Run');

    expect(
      screen.getByText('That’s the same activity twice'),
    ).toBeOnTheScreen();
  });

  it('reports a range without entries', async () => {
    await openTwoActivities([]);

    expect(
      screen.getByText('Neither was logged in this range'),
    ).toBeOnTheScreen();
  });

  it('asks for a second activity if only one exists', async () => {
    await openTwoActivities([], {
      records: { groups: [buildGroup()], activities: [buildActivity()] },
    });

    expect(screen.getByText(/^You need two activities/)).toBeOnTheScreen();
  });
});
