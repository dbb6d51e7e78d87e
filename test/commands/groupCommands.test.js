import {
  archiveGroup,
  deleteGroup,
  moveGroup,
  restoreArchivedItem,
} from '../../src/commands/groupCommands';
import { countGroupRecords } from '../../src/database/catalogRepository';
import { PHOTO_TABLE } from '../../src/database/photoRepository';
import { MINUTE_MS } from '../../src/domain/durations';
import {
  buildActivity,
  buildEntry,
  buildFocusSession,
  buildGroup,
  buildInterval,
  buildMoment,
  parseTime,
} from '../support/builders';
import { createTestContext } from '../support/createTestContext';
import { FULL_CATALOG, listGroups } from '../support/groupFixtures';
import { insertPhotoRows } from '../support/photoActions';

const LINKED_SESSION = buildFocusSession({
  start: '14:20',
  end: null,
  linkedActivityId: 'deep-work',
});

const createTwoGroupContext = records =>
  createTestContext({
    records: {
      ...FULL_CATALOG,
      groups: [buildGroup(), buildGroup({ id: 'other', sortOrder: 1 })],
      activities: [
        ...FULL_CATALOG.activities,
        buildActivity({ id: 'run', groupId: 'other' }),
      ],
      ...records,
    },
  });

/** Two entries and one photo in 'group', and one of each in 'other'. */
const createPhotoContext = async () => {
  const testContext = await createTwoGroupContext({
    entries: [
      buildMoment({ id: 'coffee-entry' }),
      buildEntry({ end: null }),
      buildEntry({ id: 'run-entry', activityId: 'run' }),
    ],
  });
  await insertPhotoRows(
    testContext,
    ['coffee-entry', 'run-entry'].map(entryId => ({ id: entryId, entryId })),
  );
  return testContext;
};

describe('archiveGroup', () => {
  it('stops the running and paused timers of that group only', async () => {
    const testContext = await createTwoGroupContext({
      entries: [
        buildEntry({ end: null }),
        buildEntry({
          activityId: 'meeting',
          start: '10:00',
          end: null,
          state: 'paused',
          pauses: [buildInterval('10:30', null)],
        }),
        buildEntry({ activityId: 'run', start: '11:00', end: null }),
      ],
    });

    await testContext.runCommand(archiveGroup, { groupId: 'group' });

    const entries = await testContext.listEntries();
    expect(entries.map(entry => entry.state)).toEqual([
      'stopped',
      'stopped',
      'running',
    ]);
  });

  it('does not prevent a linked focus phase from logging its entry', async () => {
    const testContext = await createTwoGroupContext({
      focusSessions: [LINKED_SESSION],
    });

    await testContext.runCommand(archiveGroup, { groupId: 'group' });
    await testContext.advanceTime(16 * MINUTE_MS);

    expect(await testContext.listEntries()).toMatchObject([
      { activityId: 'deep-work', endAt: parseTime('14:45') },
    ]);
  });

  it('is reversed by restoreArchivedItem', async () => {
    const testContext = await createTwoGroupContext();
    const initialGroups = await listGroups(testContext);
    await testContext.runCommand(archiveGroup, { groupId: 'group' });

    await testContext.runCommand(restoreArchivedItem, {
      type: 'group',
      id: 'group',
    });

    expect(await listGroups(testContext)).toEqual(initialGroups);
  });
});

describe('countGroupRecords', () => {
  it('counts the entries and photos of one group', async () => {
    const testContext = await createPhotoContext();

    const counts = await testContext.readDatabase(({ transaction }) =>
      countGroupRecords(transaction, 'group'),
    );

    expect(counts).toEqual({ entryCount: 2, photoCount: 1 });
  });
});

describe('deleteGroup', () => {
  it('deletes the entries and photos of that group only', async () => {
    const testContext = await createPhotoContext();

    await testContext.runCommand(deleteGroup, { groupId: 'group' });

    expect(await testContext.listEntries()).toMatchObject([
      { id: 'run-entry' },
    ]);
    expect(await testContext.listRecords(PHOTO_TABLE)).toMatchObject([
      { entryId: 'run-entry' },
    ]);
  });

  it('keeps a linked focus phase running without its link', async () => {
    const testContext = await createTwoGroupContext({
      focusSessions: [LINKED_SESSION],
    });

    await testContext.runCommand(deleteGroup, { groupId: 'group' });

    expect(await testContext.listFocusSessions()).toMatchObject([
      { state: 'running', linkedActivityId: null },
    ]);
  });
});

describe('moveGroup', () => {
  it('counts toIndex among the active groups', async () => {
    const testContext = await createTestContext({
      records: {
        groups: [
          buildGroup({ id: 'first' }),
          buildGroup({ id: 'archived', sortOrder: 1, archivedAt: 1 }),
          buildGroup({ id: 'second', sortOrder: 2 }),
        ],
      },
    });

    await testContext.runCommand(moveGroup, { groupId: 'first', toIndex: 1 });

    const groups = await listGroups(testContext);
    expect(groups.map(group => group.id)).toEqual([
      'second',
      'first',
      'archived',
    ]);
  });
});
