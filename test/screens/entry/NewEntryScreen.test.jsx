import { screen } from '@testing-library/react-native';
import { buildField, buildInterval, TODAY } from '../../support/builders';
import { buildRecords } from '../../support/buildRecords';
import { navigateFromToday } from '../../support/navigateFromToday';
import {
  pickDateOrTime,
  pressButton,
  pressControl,
  renderApp,
} from '../../support/renderApp';

const openNewEntry = async (params, records = buildRecords()) => {
  const testContext = await renderApp({ now: '14:30:20', records });
  await navigateFromToday('NewEntry', { date: TODAY, ...params });
  return testContext;
};

describe('NewEntryScreen', () => {
  it.each([
    {
      name: 'a timed entry that fills a gap',
      params: buildInterval('10:15', '11:40'),
      activityName: 'Coffee',
      expected: buildInterval('10:15', '11:40'),
    },
    {
      name: 'a timed entry in the last hour of today',
      params: {},
      activityName: 'Meeting',
      expected: buildInterval('13:30', '14:30'),
    },
    {
      name: 'a moment at noon of a past day',
      params: { date: '2026-11-03' },
      activityName: 'Coffee',
      expected: buildInterval('2026-11-03T12:00', '2026-11-03T12:00'),
    },
  ])('adds $name', async ({ params, activityName, expected }) => {
    const testContext = await openNewEntry(params);

    await pressControl('radio', activityName);
    await pressButton('Save');

    expect(await testContext.listEntries()).toMatchObject([expected]);
  });

  it('adds a moment for a timed activity', async () => {
    const testContext = await openNewEntry();
    await pressControl('radio', 'Meeting');

    await pressControl('radio', 'Moment');
    await pressButton('Save');

    expect(await testContext.listEntries()).toMatchObject([{ kind: 'moment' }]);
  });

  it('moves an end time before the start to the next day', async () => {
    const testContext = await openNewEntry(
      buildInterval('2027-01-13T23:00', '2027-01-13T23:30'),
    );
    await pressControl('radio', 'Meeting');

    await pressButton('End time');
    await pickDateOrTime('07:00');
    await pressButton('Save');

    expect(await testContext.listEntries()).toMatchObject([
      buildInterval('2027-01-13T23:00', '2027-01-14T07:00'),
    ]);
  });

  it('disables Save without an activity', async () => {
    await openNewEntry();

    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('disables Save while a required field is empty', async () => {
    const fields = [buildField({ required: true })];
    await openNewEntry({}, buildRecords({ fields }));

    await pressControl('radio', 'Meeting');

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('offers to create a group when there is no activity', async () => {
    await openNewEntry({}, {});

    expect(screen.getByText('Nothing to log yet')).toBeOnTheScreen();
  });
});
