import { screen } from '@testing-library/react-native';
import { deleteEntry } from '../../../src/commands/entryCommands';
import { stopTimer } from '../../../src/commands/timerCommands';
import {
  buildActivity,
  buildEntry,
  buildField,
  buildGroup,
  buildInterval,
} from '../../support/builders';
import { buildRecords, WHERE_FIELD } from '../../support/buildRecords';
import { navigateFromToday } from '../../support/navigateFromToday';
import {
  pickDateOrTime,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../../support/renderApp';

const entryId = 'entry';

const ARCHIVED_FIELD = {
  ...WHERE_FIELD,
  options: [{ id: 3, label: 'Train', archivedAt: 1 }],
  archivedAt: 1,
};

const openEntry = async (properties, records) => {
  const entries = [buildEntry({ id: entryId, ...properties })];
  const testContext = await renderApp({
    now: '18:00',
    records: buildRecords({ entries, ...records }),
  });
  await navigateFromToday('EntryDetail', { entryId });
  return testContext;
};

const pickValue = async (buttonName, text) => {
  await pressButton(buttonName);
  await pickDateOrTime(text);
};

describe('EntryDetailScreen', () => {
  it('shows active and paused time', async () => {
    await openEntry({ pauses: [buildInterval('09:10', '09:25')] });

    expect(screen.getByText('45m')).toBeOnTheScreen();
    expect(screen.getByText('15m')).toBeOnTheScreen();
  });

  it('shows times in the zone of the entry, with a label', async () => {
    await openEntry({ timeZone: 'America/New_York' });

    expect(screen.getByLabelText('Start time')).toHaveTextContent('04:00');
    expect(screen.getByText(/New York time/)).toBeOnTheScreen();
  });

  it('gives picked times zero seconds', async () => {
    const testContext = await openEntry({ start: '09:10:37', end: '16:00:12' });

    await pickValue('Start time', '09:00');
    await pickValue('End time', '17:00');
    await pressButton('Save');

    expect(await testContext.listEntries()).toMatchObject([
      buildInterval('09:00', '17:00'),
    ]);
  });

  it('keeps the instant of a time that was not edited', async () => {
    const testContext = await openEntry({ start: '09:10:37' });

    await pickValue('End time', '11:00');
    await pressButton('Save');

    expect(await testContext.listEntries()).toMatchObject([
      buildInterval('09:10:37', '11:00'),
    ]);
  });

  it('shows an error when the start moves past the end', async () => {
    await openEntry();

    await pickValue('Start time', '11:00');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'The end must be later than the start.',
    );
  });

  it('keeps values that their fields no longer allow', async () => {
    const values = { amount: 50, where: 3 };
    const fields = [buildField({ max: 10 }), ARCHIVED_FIELD];
    const testContext = await openEntry({ values }, { fields });

    await typeText('Note', 'Edited');
    await pressButton('Save');

    expect(await testContext.listEntries()).toMatchObject([
      { values, note: 'Edited' },
    ]);
  });

  it('shows an archived option of an archived field as selected', async () => {
    await openEntry({ values: { where: 3 } }, { fields: [ARCHIVED_FIELD] });

    expect(screen.getByRole('radio', { name: 'Train' })).toBeChecked();
  });

  it('deletes the entry after confirmation', async () => {
    const testContext = await openEntry();

    await pressButton('Delete entry');
    await pressButton('Delete');

    expect(await testContext.listEntries()).toEqual([]);
    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });

  it('reports an entry that was deleted elsewhere', async () => {
    const testContext = await openEntry();

    await testContext.runCommand(deleteEntry, { entryId });

    expect(screen.getByText('This entry was deleted')).toBeOnTheScreen();
  });
});

describe('a running timer', () => {
  it('keeps running when its start moves back', async () => {
    const testContext = await openEntry({ end: null });

    await pickValue('Start date', '2027-01-13');
    await pressButton('Save');

    expect(await testContext.listEntries()).toMatchObject([
      buildInterval('2027-01-13T09:00', null),
    ]);
  });

  it('keeps a stop that happened while the form was open', async () => {
    const testContext = await openEntry({ end: null });
    await pickValue('Start time', '08:30');
    await typeText('Note', 'Thesis');

    await testContext.runCommand(stopTimer, { entryId });
    await pressButton('Save');

    expect(await testContext.listEntries()).toMatchObject([
      {
        ...buildInterval('08:30', '18:00'),
        note: 'Thesis',
      },
    ]);
  });

  it('asks before discarding text that was typed before a stop', async () => {
    const testContext = await openEntry({ end: null });
    await typeText('Note', 'Thesis');
    await testContext.runCommand(stopTimer, { entryId });

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('a move to another group', () => {
  const chooseOtherGroup = async () => {
    const testContext = await openEntry(
      { values: { amount: 240 } },
      {
        groups: [buildGroup(), buildGroup({ id: 'sport', name: 'Sport' })],
        activities: [
          buildActivity(),
          buildActivity({ id: 'run', groupId: 'sport', name: 'Run' }),
        ],
        fields: [buildField({ unit: 'ml' })],
      },
    );
    await pressButton('Activity: Deep work');
    await pressControl('radio', 'Run');
    return testContext;
  };

  it('lists the values that it would remove, and saves nothing', async () => {
    const testContext = await chooseOtherGroup();

    await pressButton('Save');

    expect(await testContext.listEntries()).toMatchObject([
      { values: { amount: 240 } },
    ]);
    expect(screen.getByText(/Amount: 240 ml/)).toBeOnTheScreen();
  });

  it('removes the values after confirmation', async () => {
    const testContext = await chooseOtherGroup();

    await pressButton('Save');
    await pressButton('Remove and move');

    const [{ activityId, values }] = await testContext.listEntries();
    expect({ activityId, values }).toEqual({ activityId: 'run', values: {} });
  });

  it('keeps the values when the first activity is chosen again', async () => {
    await chooseOtherGroup();

    await pressButton('Activity: Run');
    await pressControl('radio', 'Deep work');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('240');
  });
});
