import { captureScreen } from '../support/captureScreen';
import {
  getControl,
  openApp,
  openTab,
  setServiceState,
  test,
} from '../support/fixtures';

const QUERY_STATES = [
  {
    stateName: 'loading',
    storageState: { isSuspended: true },
    control: ['progressbar', 'Loading'],
  },
  {
    stateName: 'error',
    storageState: { transactionError: { message: 'disk I/O error' } },
    control: ['button', 'Try again'],
  },
];

for (const { stateName, storageState, control } of QUERY_STATES) {
  test(`the ${stateName} state of each tab is accessible`, async ({ page }) => {
    await openApp(page, 'scenario=empty&pro=1');
    await page.getByText('Create your first group').waitFor();
    await setServiceState(page, 'storage', storageState);

    for (const tabName of ['Focus', 'History', 'Insights']) {
      await openTab(page, tabName);
      await getControl(page, ...control)
        .first()
        .waitFor();
      await captureScreen(page, `${tabName.toLowerCase()}-${stateName}`);
    }
  });
}
