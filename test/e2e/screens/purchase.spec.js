import { expect } from '@playwright/test';
import { SLOW_STORE_DELAY_MS } from '../../fakes/fakePurchaseStore';
import { captureScreen } from '../support/captureScreen';
import {
  getButton,
  openApp,
  openTab,
  setServiceState,
  test,
} from '../support/fixtures';
import { dragAcrossChart, getChart } from '../support/insights';
import { scrollToCenter } from '../support/scrolling';

const BUY_LABEL = 'Buy Pro for €14.99';

const setStoreState = (page, changes) =>
  setServiceState(page, 'purchaseStore', changes);

const openTabAsFreeUser = async (page, tabName, storeState = {}) => {
  await openApp(page, 'scenario=empty');
  await setStoreState(page, storeState);
  await openTab(page, tabName);
};

const captureWithText = async (page, text, name) => {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
  await captureScreen(page, `purchase-${name}`);
};

/** Ends a slow store call or the current toast. */
const expireTimeouts = page => page.clock.fastForward(SLOW_STORE_DELAY_MS);

test('the locked Insights preview is accessible', async ({ page }) => {
  await openTabAsFreeUser(page, 'Insights');
  await expect(getButton(page, BUY_LABEL)).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'purchase-preview');

  await scrollToCenter(getChart(page, 'Focus time'));
  await dragAcrossChart(page, 'Focus time', 0.8, 0.42);
  await captureWithText(page, '30 December', 'scrubbed');

  await scrollToCenter(page.getByText('not medical advice'));
  await captureScreen(page, 'purchase-features');
});

test('each purchase outcome is accessible', async ({ page }) => {
  await openTabAsFreeUser(page, 'Insights', { dialogOutcome: 'cancelled' });
  await getButton(page, BUY_LABEL).click();
  await captureWithText(page, 'Purchase cancelled', 'cancelled');

  await setStoreState(page, { dialogOutcome: 'failed' });
  await getButton(page, BUY_LABEL).click();
  await captureWithText(page, 'didn’t go through', 'failed');

  await setStoreState(page, { dialogOutcome: 'pending' });
  await getButton(page, BUY_LABEL).click();
  await captureWithText(page, 'Try again for €14.99', 'pending');

  await expireTimeouts(page);
  await setStoreState(page, { ownership: 'owned' });
  await getButton(page, 'Edit charts').waitFor();
  await setStoreState(page, { ownership: 'notOwned' });
  await captureWithText(page, 'Pro is no longer active', 'refunded');
});

test('the offer with an unreachable or slow store is accessible', async ({
  page,
}) => {
  await openTabAsFreeUser(page, 'Insights', { connection: 'unreachable' });
  await captureWithText(page, 'Can’t reach the store', 'unavailable');

  await setStoreState(page, { connection: 'slow' });
  await captureWithText(page, 'Getting the price', 'loading');

  await expireTimeouts(page);
  await getButton(page, BUY_LABEL).click();
  await captureWithText(page, 'Waiting for the store', 'buying');
});

test('each Pro state in Settings is accessible', async ({ page }) => {
  await openTabAsFreeUser(page, 'Settings');
  await captureWithText(page, BUY_LABEL, 'settings-offer');

  await setStoreState(page, { ownership: 'pending' });
  await captureWithText(page, 'Waiting for approval', 'settings-pending');

  await getButton(page, 'Try again for €14.99').click();
  await captureWithText(page, 'You own Pro', 'settings-owned');

  await expireTimeouts(page);
  await setStoreState(page, { connection: 'slow' });
  await getButton(page, 'Restore purchase').click();
  await captureWithText(page, 'Checking with the store', 'settings-restoring');
});
