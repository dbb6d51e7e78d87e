import { captureScreen } from '../support/captureScreen';
import {
  advanceClock,
  fillInput,
  getButton,
  openApp,
  openTab,
  setServiceState,
  test,
} from '../support/fixtures';
import { scrollToTop } from '../support/scrolling';

const START_TIME = '2027-01-14T08:00+01:00';

// A fixed time keeps the countdown's digits stable between screenshots.
const openFocusTab = async (page, scenario) => {
  await openApp(page, `scenario=${scenario}`, START_TIME);
  await page.clock.setFixedTime('2027-01-14T08:05+01:00');
  await openTab(page, 'Focus');
};

const completeSession = async page => {
  await getButton(page, 'Start focus').click();
  await getButton(page, 'Hold to end').waitFor();
  await advanceClock(page, 26);
  await getButton(page, 'Skip break').waitFor();
};

// The double-tap guard ignores the next press until the clock has advanced.
const skipBreak = async page => {
  await getButton(page, 'Skip break').click();
  await advanceClock(page, 1);
};

const captureNotice = async (page, buttonName, name) => {
  await scrollToTop(getButton(page, buttonName));
  await captureScreen(page, name);
};

test('each focus phase is accessible', async ({ page }) => {
  await openFocusTab(page, 'sample');
  await completeSession(page);
  await captureScreen(page, 'focus-short-break');

  await skipBreak(page);
  await getButton(page, 'Start focus').click();
  await getButton(page, 'Hold to end').waitFor();
  await advanceClock(page, 7.3);
  await page.getByText('17:42').waitFor();
  await captureScreen(page, 'focus-running');

  await getButton(page, 'Pause').click();
  await captureScreen(page, 'focus-paused');

  await getButton(page, 'Linked to Deep work').click();
  await captureScreen(page, 'focus-activity-picker');
});

test('setting and reaching a focus goal is accessible', async ({ page }) => {
  await openFocusTab(page, 'sample');
  await getButton(page, 'Goal and durations').click();
  await captureScreen(page, 'focus-settings');

  await fillInput(page, 'Sessions a day', '21');
  await captureScreen(page, 'focus-settings-invalid');

  await fillInput(page, 'Sessions a day', '2');
  await fillInput(page, 'Long break every', '2');
  await getButton(page, 'Save').click();
  await completeSession(page);
  await skipBreak(page);
  await completeSession(page);
  await captureScreen(page, 'focus-long-break');

  await skipBreak(page);
  await captureScreen(page, 'focus-goal-reached');
});

test('Focus with notices and maximum values is accessible', async ({
  page,
}) => {
  await openFocusTab(page, 'empty');
  await captureScreen(page, 'focus-idle');

  await setServiceState(page, 'notifier', { permissionStatus: 'denied' });
  await captureNotice(page, 'Open Settings', 'focus-denied');

  await setServiceState(page, 'notifier', {
    permissionStatus: 'granted',
    allowsExactAlarms: false,
  });
  await captureNotice(page, 'Allow alarms', 'focus-inexact');

  await setServiceState(page, 'notifier', { allowsExactAlarms: true });
  await getButton(page, 'Goal and durations').click();
  await fillInput(
    page,
    'Goal name',
    'Literature review and methodology drafts',
  );
  await fillInput(page, 'Sessions a day', '20');
  await fillInput(page, 'Focus session', '90');
  await getButton(page, 'Save').click();
  await getButton(page, 'Start focus').click();
  await captureScreen(page, 'focus-crowded');

  await getButton(page, 'Link an activity').click();
  await captureScreen(page, 'focus-activity-picker-empty');
});
