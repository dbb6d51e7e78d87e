import { fireEvent, screen } from '@testing-library/react-native';
import { buildGroup } from '../../support/builders';
import { listGroups } from '../../support/groupFixtures';
import { pressButton, renderApp, runStep } from '../../support/renderApp';

describe('FirstGroupPrompt', () => {
  it('shows the activities of a tapped starter group', async () => {
    await renderApp();

    await pressButton('Add Food and drink');

    expect(
      screen.getByRole('button', { name: 'Log Coffee' }),
    ).toBeOnTheScreen();
  });

  it('creates a starter group once on a double tap', async () => {
    const testContext = await renderApp();
    const button = screen.getByRole('button', { name: 'Add Movement' });

    await runStep(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(await listGroups(testContext)).toMatchObject([
      {
        name: 'Movement',
        activities: [{ name: 'Walk' }, { name: 'Run' }, { name: 'Gym' }],
      },
    ]);
  });

  it('links to the archive when every group is archived', async () => {
    await renderApp({ records: { groups: [buildGroup({ archivedAt: 1 })] } });

    await pressButton('Open archived items');

    expect(
      screen.getByRole('button', { name: 'Restore Daily' }),
    ).toBeOnTheScreen();
  });
});
