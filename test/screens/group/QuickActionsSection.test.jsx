import { screen } from '@testing-library/react-native';
import { listGroups } from '../../support/groupFixtures';
import { openGroupEditor } from '../../support/openGroupEditor';
import { pressButton, pressControl, typeText } from '../../support/renderApp';

const removeItem = async name => {
  await pressButton(name);
  await pressButton('Remove');
};

const saveAndListQuickActions = async testContext => {
  await pressButton('Save');
  const [{ quickActions }] = await listGroups(testContext);
  return quickActions;
};

describe('QuickActionsSection', () => {
  it('saves a label, an activity and preset values', async () => {
    const testContext = await openGroupEditor({ quickActions: [] });

    await pressButton('Add a quick action');
    await typeText('Quick action name', 'Espresso');
    await pressControl('radio', 'Coffee');
    await typeText('Amount', '30,5');
    await pressControl('radio', 'Home');
    await pressButton('Add');

    expect(await saveAndListQuickActions(testContext)).toMatchObject([
      {
        label: 'Espresso',
        activityId: 'coffee',
        presetValues: { amount: 30.5, where: 1 },
      },
    ]);
  });

  it('refuses a preset outside the range of its field', async () => {
    await openGroupEditor();
    await pressButton('Flat white');

    await typeText('Amount', '2500');
    await pressButton('Done');

    expect(screen.getByRole('alert')).toHaveTextContent(/from 0 to 2000/);
  });

  it('asks for an activity first when the group has none', async () => {
    await openGroupEditor({ activities: [], quickActions: [] });

    await pressButton('Add a quick action');

    expect(screen.getByRole('alert')).toHaveTextContent(
      /Add an activity first/,
    );
  });

  it('blocks Save after a field is narrowed below a preset', async () => {
    await openGroupEditor();
    await pressButton('Amount');
    await typeText('Maximum', '100');
    await pressButton('Done');

    await pressButton('Save');

    expect(
      screen.getByText(/“Flat white” has a value that no longer fits Amount/),
    ).toBeOnTheScreen();
  });

  it('blocks Save after the activity of a quick action is removed', async () => {
    await openGroupEditor();
    await removeItem('Coffee');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(
      /“Flat white” uses an activity you removed/,
    );
  });

  it('marks an invalidated preset when its sheet opens', async () => {
    await openGroupEditor();
    await pressButton('Where');
    await pressButton('Remove Option 2');
    await pressButton('Done');

    await pressButton('Flat white');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Choose one of the options.',
    );
  });

  it('saves once another activity replaces the removed one', async () => {
    const testContext = await openGroupEditor();
    await removeItem('Coffee');

    await pressButton('Flat white');
    await pressControl('radio', 'Meeting');
    await pressButton('Done');

    expect(await saveAndListQuickActions(testContext)).toMatchObject([
      { activityId: 'meeting' },
    ]);
  });

  it('keeps the preset of a removed field while another is cleared', async () => {
    const testContext = await openGroupEditor();
    await removeItem('Where');

    await pressButton('Flat white');
    await typeText('Amount', '');
    await pressButton('Done');

    const [{ presetValues }] = await saveAndListQuickActions(testContext);
    expect(presetValues).toEqual({ where: 2 });
  });
});
