import { captureScreen } from '../support/captureScreen';
import {
  fillInput,
  getButton,
  getControl,
  openApp,
  openTab,
  test,
} from '../support/fixtures';
import { openGroupEditor } from '../support/groupActions';

const LONG_GROUP_NAME = 'Neighbourhood community garden committee';

const clickButtons = async (page, names) => {
  for (const name of names) {
    await getButton(page, name).click();
  }
};

test('creating and archiving the first group is accessible', async ({
  page,
}) => {
  await openApp(page, 'scenario=empty');
  await captureScreen(page, 'groups-first');

  await getButton(page, 'New group').click();
  await captureScreen(page, 'groups-new');

  await clickButtons(page, ['Add Rest', 'Change icon']);
  await captureScreen(page, 'groups-icons');

  await getControl(page, 'radio', 'Bed').click();
  await getButton(page, 'Back').click();
  await captureScreen(page, 'groups-discard');

  await clickButtons(page, ['Keep editing', 'Save']);
  await openGroupEditor(page, 'Rest');
  await clickButtons(page, ['Archive group', 'Archive']);
  await captureScreen(page, 'groups-all-archived');

  await clickButtons(page, ['Open archived items', 'Restore Rest']);
  await captureScreen(page, 'groups-archive-empty');
});

test('editing activities and fields is accessible', async ({ page }) => {
  await openApp(page, 'scenario=sample');
  await openGroupEditor(page, 'Movement');
  await captureScreen(page, 'groups-editor');

  await getButton(page, 'Run').click();
  await captureScreen(page, 'groups-activity');

  await clickButtons(page, ['Done', 'Effort', 'Remove Option 1']);
  await captureScreen(page, 'groups-field-choice');

  await clickButtons(page, ['Done', 'Save']);
  await captureScreen(page, 'groups-invalid-preset');

  await getButton(page, 'Add a field').click();
  await fillInput(page, 'Minimum', '10');
  await fillInput(page, 'Maximum', '5');
  await getButton(page, 'Add').click();
  await captureScreen(page, 'groups-field-invalid');
});

test('the group editor with its quick action and delete dialogs is accessible', async ({
  page,
}) => {
  await openApp(page, 'scenario=sample');
  await openGroupEditor(page, 'Food and drink');
  await getButton(page, 'Flat white').click();
  await captureScreen(page, 'groups-quick-action');

  await clickButtons(page, ['Done', 'Delete group']);
  await captureScreen(page, 'groups-delete');

  await clickButtons(page, ['Cancel', 'Add a quick action']);
  await captureScreen(page, 'groups-quick-action-limit');
});

test('managing groups with 40-character names is accessible', async ({
  page,
}) => {
  await openApp(page, 'scenario=crowded');
  await clickButtons(page, ['Options for Work', 'Reorder groups']);
  await captureScreen(page, 'groups-reorder');

  await getButton(page, 'Back').click();
  await openGroupEditor(page, 'Medicine');
  await clickButtons(page, [
    'Vitamin D with breakfast on winter days!',
    'Remove',
    'Save',
  ]);
  await openGroupEditor(page, 'Movement');
  await clickButtons(page, ['Distance', 'Remove', 'Save']);
  await openGroupEditor(page, LONG_GROUP_NAME);
  await getButton(page, 'Reorder Activities').click();
  await captureScreen(page, 'groups-editor-crowded');

  await getButton(page, 'Archive group').click();
  await captureScreen(page, 'groups-archive-confirmation');

  await getButton(page, 'Archive').click();
  await openTab(page, 'Settings');
  await getButton(page, 'Archived items').click();
  await captureScreen(page, 'groups-archive');
});
