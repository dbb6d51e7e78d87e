import { screen } from '@testing-library/react-native';
import { buildActivity, buildField, buildGroup } from '../../support/builders';
import { listGroups } from '../../support/groupFixtures';
import { openTab, pressButton, renderApp } from '../../support/renderApp';

const ARCHIVED = { archivedAt: 1 };
const ACTIVE = { archivedAt: null };

const openArchive = async records => {
  const testContext = await renderApp({
    records: { groups: [buildGroup()], ...records },
  });
  await openTab('Settings');
  await pressButton('Archived items');
  return testContext;
};

describe('ArchivedItemsScreen', () => {
  it('shows an empty state when nothing is archived', async () => {
    await openArchive({ activities: [buildActivity()] });

    expect(screen.getByText('Nothing is archived')).toBeOnTheScreen();
  });

  it.each([
    ['Daily', { groups: [buildGroup(ARCHIVED)] }, ACTIVE],
    [
      'Deep work',
      { activities: [buildActivity(ARCHIVED)] },
      { activities: [ACTIVE] },
    ],
    ['Amount', { fields: [buildField(ARCHIVED)] }, { fields: [ACTIVE] }],
  ])('restores %s', async (name, records, expectedGroup) => {
    const testContext = await openArchive(records);

    await pressButton(`Restore ${name}`);

    expect(await listGroups(testContext)).toMatchObject([expectedGroup]);
  });

  it('deletes an archived group after confirmation', async () => {
    const testContext = await openArchive({ groups: [buildGroup(ARCHIVED)] });

    await pressButton('Delete Daily');
    await pressButton('Delete');

    expect(await listGroups(testContext)).toEqual([]);
  });
});
