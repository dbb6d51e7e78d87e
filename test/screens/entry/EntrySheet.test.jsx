import { screen } from '@testing-library/react-native';
import {
  buildEntry,
  buildField,
  buildInterval,
  parseTime,
} from '../../support/builders';
import { buildRecords, WHERE_FIELD } from '../../support/buildRecords';
import {
  pickDateOrTime,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../../support/renderApp';

const openSheet = async ({
  buttonName = 'Log Coffee',
  now,
  ...records
} = {}) => {
  const testContext = await renderApp({ now, records: buildRecords(records) });
  await pressButton(buttonName);
  return testContext;
};

const saveEntry = async testContext => {
  await pressButton('Save');
  return (await testContext.listEntries())[0];
};

const expectSaveBlocked = message => {
  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
};

describe('EntrySheet', () => {
  it('saves values and the note', async () => {
    const beansField = buildField({
      id: 'beans',
      kind: 'text',
      label: 'Beans',
    });
    const testContext = await openSheet({
      fields: [buildField(), WHERE_FIELD, beansField],
    });

    await typeText('Amount', '2,7');
    await pressControl('radio', 'Office');
    await typeText('Beans', 'Kenya');
    await typeText('Note', 'Too hot');

    expect(await saveEntry(testContext)).toMatchObject({
      values: { amount: 2.7, where: 2, beans: 'Kenya' },
      note: 'Too hot',
    });
  });

  it('deletes the entry on Undo', async () => {
    const testContext = await openSheet();

    await pressButton('Undo');

    expect(await testContext.listEntries()).toEqual([]);
  });

  it('blocks Save while a required field is empty', async () => {
    await openSheet({ fields: [buildField({ required: true })] });

    expectSaveBlocked('Amount is required.');
  });

  it('keeps a dismissed entry, marked as needing details', async () => {
    await openSheet({ fields: [buildField({ required: true })] });

    await pressButton('Close');

    expect(screen.getByLabelText('Needs details')).toHaveTextContent(
      /Coffee at 14:30/,
    );
  });

  it('explains an ambiguous number', async () => {
    await openSheet({ fields: [buildField({ required: true })] });

    await typeText('Amount', '1,200');

    expectSaveBlocked('1,200 can be read two ways. Enter 1200 or 1.200.');
  });

  it('blocks Save for a note over the limit', async () => {
    await openSheet();

    await typeText('Note', 'a'.repeat(2003));

    expectSaveBlocked('Use at most 2000 characters. This is 3 over.');
  });

  it.each([
    ['decimal-pad', 0],
    ['numbers-and-punctuation', -10],
  ])('uses the %s keyboard for min %d', async (keyboardType, min) => {
    await openSheet({ fields: [buildField({ min })] });

    expect(screen.getByLabelText('Amount')).toHaveProp(
      'keyboardType',
      keyboardType,
    );
  });

  it('asks before discarding typed text', async () => {
    await openSheet();
    await typeText('Note', 'Too hot');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('keeps the input and the stored entry when a write fails', async () => {
    const testContext = await openSheet();
    await typeText('Note', 'Too hot');
    testContext.services.storage.state.writeError = new Error('disk full');

    const entry = await saveEntry(testContext);

    expect(screen.getByRole('alert')).toHaveTextContent(/nothing was changed/i);
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Too hot');
    expect(entry.note).toBe('');
  });
});

describe('Start a timer instead', () => {
  it('replaces the moment with a running timer', async () => {
    const testContext = await openSheet({ buttonName: 'Log Deep work' });

    await pressButton('Start a timer instead');

    expect(await testContext.listEntries()).toMatchObject([
      { state: 'running' },
    ]);
  });

  it('keeps typed text', async () => {
    const testContext = await openSheet({ buttonName: 'Log Deep work' });
    await typeText('Note', 'Thesis');

    await pressButton('Start a timer instead');

    expect(await saveEntry(testContext)).toMatchObject({
      state: 'running',
      note: 'Thesis',
    });
  });

  it('is not offered while the activity has a timer', async () => {
    const entries = [buildEntry({ end: null })];

    await openSheet({ buttonName: 'Log Deep work', entries });

    expect(screen.queryByText('Start a timer instead')).toBeNull();
  });

  it('is not offered for a moment activity', async () => {
    await openSheet();

    expect(screen.queryByText('Start a timer instead')).toBeNull();
  });
});

describe('time adjustment', () => {
  it('moves a moment back by a preset', async () => {
    const testContext = await openSheet();

    await pressControl('radio', '15 min ago');

    expect(await saveEntry(testContext)).toMatchObject(
      buildInterval('14:15', '14:15'),
    );
  });

  it('moves the end of a stopped timer back by a preset', async () => {
    const testContext = await openSheet({
      buttonName: 'Stop Deep work',
      entries: [buildEntry({ end: null })],
    });

    await pressControl('radio', '5 min ago');

    expect(await saveEntry(testContext)).toMatchObject(
      buildInterval('09:00', '14:25'),
    );
  });

  it.each([
    { now: '22:00:37', time: '08:00', expected: '2027-01-14T08:00' },
    { now: '00:10', time: '23:50', expected: '2027-01-13T23:50' },
  ])(
    'reads $time picked at $now as $expected',
    async ({ now, time, expected }) => {
      const testContext = await openSheet({ now });

      await pressControl('radio', 'Another time');
      await pickDateOrTime(time);

      expect((await saveEntry(testContext)).startAt).toBe(parseTime(expected));
    },
  );

  it('shows the duration that Save would store', async () => {
    await openSheet({
      buttonName: 'Stop Deep work',
      now: '10:00',
      entries: [buildEntry({ start: '09:00', end: null })],
    });

    await pressControl('radio', '15 min ago');

    expect(screen.getByText('Logged 45m')).toBeOnTheScreen();
  });

  it('takes a date for the end of a timer of more than a day', async () => {
    const testContext = await openSheet({
      buttonName: 'Stop Deep work',
      now: '09:00',
      entries: [buildEntry({ start: '2027-01-12T11:37', end: null })],
    });

    await pressButton('End date');
    await pickDateOrTime('2027-01-12');
    await pressButton('End time');
    await pickDateOrTime('12:00');

    expect((await saveEntry(testContext)).endAt).toBe(
      parseTime('2027-01-12T12:00'),
    );
  });

  it('blocks Save for a time in the future', async () => {
    await openSheet();

    await pressControl('radio', 'Another time');
    await pickDateOrTime('15:00');

    expectSaveBlocked('That time hasn’t happened yet.');
  });
});
