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

describe('starter groups in the editor', () => {
  it('omits a starter group that is already used', async () => {
    await renderApp({ records: { groups: [buildGroup({ name: 'work' })] } });

    await pressButton('New group');

    expect(screen.getByRole('button', { name: 'Add Rest' })).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', { name: 'Add Work' }),
    ).not.toBeOnTheScreen();
  });

  it('fills the form and stores nothing before Save', async () => {
    const testContext = await renderApp();
    await pressButton('New group');

    await pressButton('Add Rest');

    expect(screen.getByLabelText('Group name')).toHaveDisplayValue('Rest');
    expect(screen.getByRole('button', { name: 'Sleep' })).toBeOnTheScreen();
    expect(await listGroups(testContext)).toEqual([]);
  });
});
