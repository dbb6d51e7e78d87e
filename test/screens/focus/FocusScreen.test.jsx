import { screen } from '@testing-library/react-native';
import { buildActivity, buildFocusSession } from '../../support/builders';
import {
  buildCompletedSessions,
  buildPausedSession,
  buildRunningBreak,
  buildRunningSession,
} from '../../support/focusBuilders';
import { getButton, pressButton, pressControl } from '../../support/renderApp';
import { renderFocusTab } from '../../support/renderFocusTab';

describe('the countdown', () => {
  it('starts with the planned duration and the time of the break', async () => {
    await renderFocusTab();

    await pressButton('Start focus');

    expect(screen.getByRole('timer')).toHaveAccessibleName(
      'Focus, 25:00 left. Short break at 09:40',
    );
  });

  it('ignores a press of Pause 200 ms after Start focus', async () => {
    const { advanceTime, listFocusSessions } = await renderFocusTab();

    await pressButton('Start focus');
    await advanceTime(200);
    await pressButton('Pause');

    expect(await listFocusSessions()).toMatchObject([{ state: 'running' }]);
  });

  it('decreases each second', async () => {
    const { advanceTime } = await renderFocusTab({
      focusSessions: [buildRunningSession()],
    });

    await advanceTime(2000);

    expect(screen.getByText('09:58')).toBeOnTheScreen();
  });

  it('includes the time spent in the background', async () => {
    const { setTime, enterForeground } = await renderFocusTab({
      focusSessions: [buildRunningSession()],
    });

    setTime('09:22');
    await enterForeground();

    expect(screen.getByText('03:00')).toBeOnTheScreen();
  });

  it('stops after Pause', async () => {
    const { advanceTime } = await renderFocusTab({
      focusSessions: [buildRunningSession()],
    });

    await pressButton('Pause');
    await advanceTime(3000);

    expect(screen.getByRole('timer')).toHaveAccessibleName(
      'Focus, 10:00 left. Paused',
    );
  });

  it('continues after Resume', async () => {
    await renderFocusTab({ focusSessions: [buildPausedSession()] });

    await pressButton('Resume');

    expect(screen.getByRole('timer')).toHaveAccessibleName(
      'Focus, 15:00 left. Short break at 09:30',
    );
  });

  it('returns to idle after Skip break', async () => {
    await renderFocusTab({
      now: '09:26',
      focusSessions: [buildRunningBreak()],
    });

    await pressButton('Skip break');

    expect(getButton('Start focus')).toBeOnTheScreen();
  });

  it('shows an error and stays idle if the write fails', async () => {
    const { services } = await renderFocusTab();
    services.storage.state.writeError = new Error('disk full');

    await pressButton('Start focus');

    expect(screen.getByText(/nothing was changed/)).toBeOnTheScreen();
    expect(getButton('Start focus')).toBeOnTheScreen();
  });
});

describe('the daily goal', () => {
  it('counts the minutes of an ended session, but not the session', async () => {
    await renderFocusTab({
      focusSessions: [
        ...buildCompletedSessions(1),
        buildFocusSession({ state: 'ended', end: '09:10' }),
      ],
    });

    expect(screen.getByText('1 of 4')).toBeOnTheScreen();
    expect(screen.getByText('35m focused today')).toBeOnTheScreen();
  });

  it('does not count a break as focus time', async () => {
    await renderFocusTab({
      now: '09:29',
      focusSessions: [buildFocusSession(), buildRunningBreak()],
    });

    expect(screen.getByText('25m focused today')).toBeOnTheScreen();
  });

  it('names the session that precedes the next long break', async () => {
    await renderFocusTab({
      focus: { dailyGoal: 10 },
      focusSessions: buildCompletedSessions(4),
    });

    expect(screen.getByText('Long break after session 8')).toBeOnTheScreen();
  });

  it('is announced with one haptic when the last session completes', async () => {
    const { services, advanceTime } = await renderFocusTab({
      now: '09:24:59',
      focus: { dailyGoal: 1 },
      focusSessions: [buildRunningSession()],
    });

    await advanceTime(3000);

    expect(screen.getByText('Daily goal reached')).toBeOnTheScreen();
    expect(services.haptics.state.events).toEqual(['success']);
  });

  it('plays no haptic on a visit after the last break', async () => {
    const { services } = await renderFocusTab({
      focus: { dailyGoal: 2 },
      focusSessions: buildCompletedSessions(2),
    });

    expect(screen.getByText('Daily goal reached')).toBeOnTheScreen();
    expect(services.haptics.state.events).toEqual([]);
  });

  it('resets at midnight while the screen is open', async () => {
    const { advanceTime } = await renderFocusTab({
      now: '23:59:59',
      focusSessions: buildCompletedSessions(2),
    });

    await advanceTime(1000);

    expect(screen.getByText('0 of 4')).toBeOnTheScreen();
  });
});

describe('the linked activity', () => {
  it('offers only timed activities', async () => {
    await renderFocusTab();

    await pressButton('Link an activity');

    expect(screen.getAllByRole('radio')).toHaveLength(2);
    expect(screen.queryByRole('radio', { name: 'Coffee' })).toBeNull();
  });

  it('applies a choice to the running phase and to later ones', async () => {
    const { getState, listFocusSessions } = await renderFocusTab({
      focusSessions: [buildRunningSession()],
    });

    await pressButton('Link an activity');
    await pressControl('radio', 'Meeting');

    expect(await listFocusSessions()).toMatchObject([
      { linkedActivityId: 'meeting' },
    ]);
    expect(getState().settings.focus.linkedActivityId).toBe('meeting');
  });

  it('can be removed', async () => {
    await renderFocusTab({ focus: { linkedActivityId: 'deep-work' } });

    await pressButton('Linked to Deep work');
    await pressButton('Remove link');

    expect(getButton('Link an activity')).toBeOnTheScreen();
  });

  it('is not shown while archived', async () => {
    await renderFocusTab({
      focus: { linkedActivityId: 'deep-work' },
      records: { activities: [buildActivity({ archivedAt: 1 })] },
    });

    expect(getButton('Link an activity')).toBeOnTheScreen();
  });
});
