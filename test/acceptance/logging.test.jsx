import { screen } from '@testing-library/react-native';
import { buildField, parseTime } from '../support/builders';
import { buildRecords } from '../support/buildRecords';
import { navigateFromToday } from '../support/navigateFromToday';
import { pressButton, renderApp, typeText } from '../support/renderApp';

describe('logging', () => {
  it('shows a tapped moment on the summary timeline at the current time', async () => {
    const testContext = await renderApp({
      now: '18:00',
      records: buildRecords(),
    });

    await pressButton('Log Coffee');

    expect(await testContext.listEntries()).toMatchObject([
      { activityId: 'coffee', startAt: parseTime('18:00') },
    ]);
    expect(
      screen.getByTestId('summary-moment-marker', {
        includeHiddenElements: true,
      }),
    ).toHaveStyle({ left: '75.000%' });
  });

  it('shows a tapped moment in Day view at the current time', async () => {
    await renderApp({
      now: '14:30',
      records: buildRecords(),
      settings: { opensEntrySheet: false },
    });

    await pressButton('Log Coffee');
    await pressButton('Open today’s timeline');

    expect(
      screen.getByRole('button', { name: 'Coffee, 14:30' }),
    ).toBeOnTheScreen();
  });

  it('shows a timer that passed its limit while the app was closed as auto-stopped', async () => {
    const testContext = await renderApp({
      now: '09:00',
      records: buildRecords({ autoStopMinutes: 30 }),
    });
    await pressButton('Start Deep work');

    await testContext.relaunchApp('09:40');
    const [entry] = await testContext.listEntries();
    await navigateFromToday('EntryDetail', { entryId: entry.id });

    expect(screen.getByText('Stopped automatically')).toBeOnTheScreen();
    expect(screen.getByText('30m')).toBeOnTheScreen();
  });

  it('disables Save and shows an error for a number above its maximum', async () => {
    const fields = [buildField({ min: 0, max: 10 })];
    await renderApp({ records: buildRecords({ fields }) });
    await pressButton('Log Coffee');

    await typeText('Amount', '12');

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    expect(screen.getByRole('alert')).toHaveTextContent(
      'Enter a number from 0 to 10.',
    );
  });
});
