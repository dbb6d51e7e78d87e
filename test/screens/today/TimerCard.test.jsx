import { screen } from '@testing-library/react-native';
import { SECOND_MS } from '../../../src/domain/durations';
import { buildEntry, buildQuickAction } from '../../support/builders';
import { buildRecords } from '../../support/buildRecords';
import { pressButton, pressControl, renderApp } from '../../support/renderApp';

/** Renders Today at 09:45:12, with Deep work running since 09:00. */
const renderTimer = (properties, records) =>
  renderApp({
    now: '09:45:12',
    records: buildRecords({
      entries: [buildEntry({ end: null, ...properties })],
      ...records,
    }),
  });

describe('TimerCard', () => {
  it('shows the auto-stop deadline', async () => {
    await renderTimer({ autoStopMinutes: 90 });

    expect(screen.getByText('stops at 10:30')).toBeOnTheScreen();
  });

  it('shows the date of a start before today', async () => {
    await renderTimer({ start: '2027-01-11T08:06' });

    expect(screen.getByText('since 11 Jan, 08:06')).toBeOnTheScreen();
  });

  it('excludes paused time from its digits', async () => {
    const testContext = await renderTimer();
    await pressButton('Pause Deep work');
    testContext.setTime('11:00');

    await pressButton('Resume Deep work');
    await testContext.advanceTime(SECOND_MS);

    expect(screen.getByRole('timer')).toHaveTextContent('45:13');
  });

  it('shows zero after the clock moves back to the previous day', async () => {
    const testContext = await renderTimer();

    testContext.setTime('2027-01-13T09:00');
    await testContext.enterForeground();

    expect(screen.getByRole('timer')).toHaveTextContent('00:00');
  });

  it('keeps running after a double tap on the start button', async () => {
    const testContext = await renderApp({ records: buildRecords() });

    await pressButton('Start Deep work');
    await testContext.advanceTime(100);
    await pressButton('Stop timer for Deep work');

    expect(await testContext.listEntries()).toMatchObject([
      { state: 'running' },
    ]);
  });

  it('opens the entry sheet on Stop', async () => {
    await renderTimer();

    await pressButton('Stop Deep work');

    expect(screen.getByText('Logged 45m')).toBeOnTheScreen();
  });

  it('restores the first timer on Undo after a switch', async () => {
    const testContext = await renderTimer();
    await pressButton('Switch from Deep work');
    await pressControl('radio', 'Meeting');

    await pressButton('Undo');

    expect(await testContext.listEntries()).toMatchObject([
      { activityId: 'deep-work', state: 'running' },
    ]);
  });

  it('reports a quick action for an activity that is running', async () => {
    const quickActions = [
      buildQuickAction({ activityId: 'deep-work', label: 'Thesis' }),
    ];
    await renderTimer({}, { quickActions });

    await pressButton('Thesis');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Deep work already has a timer',
    );
  });
});
