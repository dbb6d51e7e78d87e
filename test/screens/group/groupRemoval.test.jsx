import { screen } from '@testing-library/react-native';
import {
  buildEntry,
  buildFocusSession,
  buildMoment,
  parseTime,
} from '../../support/builders';
import { FULL_CATALOG, listGroups } from '../../support/groupFixtures';
import { openGroupEditor } from '../../support/openGroupEditor';
import { insertPhotoRows } from '../../support/photoActions';
import { openTab, pressButton, renderApp } from '../../support/renderApp';

const ENTRIES = [buildMoment(), buildEntry({ start: '14:00', end: null })];

describe('archiving and deleting a group', () => {
  it('archives the group after confirmation', async () => {
    await openGroupEditor();

    await pressButton('Archive group');
    await pressButton('Archive');

    expect(screen.getByText('All your groups are archived')).toBeOnTheScreen();
  });

  it('states the entry count before deleting', async () => {
    await openGroupEditor({ entries: ENTRIES });

    await pressButton('Delete group');

    expect(screen.getByText(/deletes its 2 entries\./)).toBeOnTheScreen();
  });

  it('also states the photo count when an entry has a photo', async () => {
    const testContext = await openGroupEditor({ entries: ENTRIES });
    await insertPhotoRows(testContext, [
      { id: 'photo', entryId: 'coffee-09:00' },
    ]);

    await pressButton('Delete group');

    expect(
      screen.getByText(/deletes its 2 entries and 1 photo\./),
    ).toBeOnTheScreen();
  });

  it('returns to an empty Today after deleting a group with a running timer', async () => {
    await openGroupEditor({ entries: ENTRIES });

    await pressButton('Delete group');
    await pressButton('Delete');

    expect(screen.getByText('Create your first group')).toBeOnTheScreen();
  });

  it.each(['Focus', 'History'])(
    'renders the mounted %s tab after its group is deleted',
    async name => {
      const link = { linkedActivityId: 'meeting' };
      const session = buildFocusSession({ start: '14:20', end: null, ...link });
      await renderApp({
        settings: { focus: link },
        records: {
          ...FULL_CATALOG,
          entries: ENTRIES,
          focusSessions: [session],
        },
      });
      await openTab(name);
      await openTab('Today');
      await pressButton('Options for Daily');
      await pressButton('Edit group');

      await pressButton('Delete group');
      await pressButton('Delete');
      await openTab(name);

      expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
    },
  );

  it('keeps the entries when Archive is chosen instead', async () => {
    const testContext = await openGroupEditor({ entries: ENTRIES });

    await pressButton('Delete group');
    await pressButton('Archive instead');

    expect(await listGroups(testContext)).toMatchObject([
      { archivedAt: parseTime('14:30') },
    ]);
    expect(await testContext.listEntries()).toHaveLength(2);
  });

  it('allows a retry after a failed deletion', async () => {
    const testContext = await openGroupEditor();
    const storageState = testContext.services.storage.state;
    await pressButton('Delete group');
    storageState.writeError = new Error('disk full');
    await pressButton('Delete');
    storageState.writeError = null;

    await pressButton('Delete');

    expect(await listGroups(testContext)).toEqual([]);
  });
});
