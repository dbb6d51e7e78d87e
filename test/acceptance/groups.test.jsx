import { screen } from '@testing-library/react-native';
import { buildQuickAction } from '../support/builders';
import { listGroups } from '../support/groupFixtures';
import { openGroupEditor } from '../support/openGroupEditor';
import { pressButton, renderApp } from '../support/renderApp';

describe('groups', () => {
  it('shows an empty state and has no data on a fresh install', async () => {
    const testContext = await renderApp();

    expect(
      screen.getByRole('heading', { name: 'Create your first group' }),
    ).toBeOnTheScreen();
    expect(await listGroups(testContext)).toEqual([]);
    expect(await testContext.listEntries()).toEqual([]);
  });

  it('refuses a third quick action with a message', async () => {
    await openGroupEditor({
      quickActions: [
        buildQuickAction(),
        buildQuickAction({ id: 'espresso', label: 'Espresso', slot: 2 }),
      ],
    });

    await pressButton('Add a quick action');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'A group can have at most two quick actions. Remove one to add another.',
    );
    expect(screen.queryByText('New quick action')).not.toBeOnTheScreen();
  });
});
