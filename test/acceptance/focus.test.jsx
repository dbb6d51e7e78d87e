import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildCompletedSessions,
  buildRunningSession,
} from '../support/focusBuilders';
import { runStep } from '../support/renderApp';
import { renderFocusTab } from '../support/renderFocusTab';

const fireEndButtonEvent = (eventName, event) =>
  runStep(() =>
    fireEvent(
      screen.getByRole('button', { name: 'Hold to end' }),
      eventName,
      event,
    ),
  );

const renderRunningSession = () =>
  renderFocusTab({ focusSessions: [buildRunningSession()] });

describe('ending a focus session', () => {
  it.each([100, 1499])('does nothing after a press of %i ms', async pressMs => {
    const { advanceTime, listFocusSessions } = await renderRunningSession();

    await fireEndButtonEvent('pressIn');
    await advanceTime(pressMs);
    await fireEndButtonEvent('pressOut');
    await fireEndButtonEvent('press');
    await advanceTime(2000);

    expect(await listFocusSessions()).toMatchObject([{ state: 'running' }]);
  });

  it('marks the session as ended after a hold of 1,500 ms', async () => {
    const { advanceTime, listFocusSessions } = await renderRunningSession();

    await fireEndButtonEvent('pressIn');
    await advanceTime(1500);

    expect(await listFocusSessions()).toMatchObject([{ state: 'ended' }]);
    expect(
      screen.getByRole('button', { name: 'Start focus' }),
    ).toBeOnTheScreen();
  });

  it('ends the session through the screen-reader action', async () => {
    const { listFocusSessions } = await renderRunningSession();

    await fireEndButtonEvent('accessibilityAction', {
      nativeEvent: { actionName: 'endSession' },
    });

    expect(await listFocusSessions()).toMatchObject([{ state: 'ended' }]);
  });
});

describe('breaks with longEvery 4', () => {
  it.each([
    [3, 'Short break, 05:00 left. Ends at 09:30'],
    [4, 'Long break, 15:00 left. Ends at 09:40'],
  ])('follows session %i with "%s"', async (sessionNumber, name) => {
    const { advanceTime } = await renderFocusTab({
      now: '09:24:59',
      focus: { longEvery: 4 },
      focusSessions: [
        ...buildCompletedSessions(sessionNumber - 1),
        buildRunningSession(),
      ],
    });

    await advanceTime(1000);

    expect(screen.getByRole('timer', { name })).toBeOnTheScreen();
  });
});
