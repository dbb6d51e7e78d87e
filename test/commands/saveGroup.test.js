import {
  buildActivity,
  buildEntry,
  buildField,
  buildMoment,
  buildQuickAction,
  parseTime,
} from '../support/builders';
import { createTestContext } from '../support/createTestContext';
import {
  FULL_CATALOG,
  listGroups,
  saveGroupChanges,
} from '../support/groupFixtures';

const [DEEP_WORK, COFFEE, MEETING] = FULL_CATALOG.activities;
const [AMOUNT, WHERE] = FULL_CATALOG.fields;
const [FLAT_WHITE] = FULL_CATALOG.quickActions;
const ESPRESSO = buildQuickAction({
  id: 'espresso',
  label: 'Espresso',
  slot: 2,
});

const createGroupContext = records =>
  createTestContext({ records: { ...FULL_CATALOG, ...records } });

describe('saveGroup', () => {
  it('sorts a new group after the existing groups', async () => {
    const testContext = await createGroupContext();

    await saveGroupChanges(testContext, {
      id: 'new',
      activities: [],
      fields: [],
      quickActions: [],
    });

    expect(await listGroups(testContext)).toMatchObject([
      { id: 'group', sortOrder: 0 },
      { id: 'new', sortOrder: 1, createdAt: parseTime('14:30') },
    ]);
  });

  it.each([
    ['  Food \n and  drink ', 'Food and drink'],
    ['🌳'.repeat(40), '🌳'.repeat(40)],
    ["Mum's; DROP TABLE entries", "Mum's; DROP TABLE entries"],
    ['2027', '2027'],
  ])('stores the name %j as %j', async (name, expected) => {
    const group = await saveGroupChanges(await createGroupContext(), { name });

    expect(group.name).toBe(expected);
  });

  it.each([1, 1440])('accepts autoStopMinutes %d', async autoStopMinutes => {
    const { activities } = await saveGroupChanges(await createGroupContext(), {
      activities: [{ ...COFFEE, autoStopMinutes }],
    });

    expect(activities[0].autoStopMinutes).toBe(autoStopMinutes);
  });

  it.each([0, 1441, 2.5])(
    'rejects autoStopMinutes %d',
    async autoStopMinutes => {
      const promise = saveGroupChanges(await createGroupContext(), {
        activities: [{ ...COFFEE, autoStopMinutes }],
      });

      await expect(promise).rejects.toHaveProperty(
        'params.reason',
        'Enter whole minutes from 1 to 1440, or leave it empty.',
      );
    },
  );

  it.each([
    ['a blank name', { name: '  ' }, 'Enter a name'],
    ['41 code points', { name: '🌳'.repeat(41) }, 'This is 1 over'],
    [
      'min above max',
      { fields: [buildField({ min: 300, max: 250 })] },
      'less than the minimum',
    ],
    [
      'a choice without options',
      { fields: [{ ...WHERE, options: [] }] },
      'at least one option',
    ],
    [
      'a third quick action',
      {
        quickActions: [FLAT_WHITE, ESPRESSO, buildQuickAction({ id: 'third' })],
      },
      'at most two quick actions',
    ],
    [
      'a quick action without its activity',
      { activities: [DEEP_WORK] },
      'an activity you removed',
    ],
    [
      'a preset out of range',
      { fields: [{ ...AMOUNT, max: 100 }] },
      'no longer fits Amount',
    ],
    [
      'a preset of a removed option',
      { fields: [{ ...WHERE, options: [WHERE.options[0]] }] },
      'no longer fits Where',
    ],
  ])('rejects %s', async (_description, changes, reason) => {
    const promise = saveGroupChanges(await createGroupContext(), changes);

    await expect(promise).rejects.toMatchObject({
      code: 'GROUP_INVALID',
      params: { reason: expect.stringContaining(reason) },
    });
  });

  it('rejects a changed kind of a saved field', async () => {
    const promise = saveGroupChanges(await createGroupContext(), {
      fields: [{ ...AMOUNT, kind: 'text' }],
      quickActions: [],
    });

    await expect(promise).rejects.toHaveProperty('code', 'FIELD_KIND_CHANGED');
  });

  it('archives an omitted activity', async () => {
    const { activities } = await saveGroupChanges(await createGroupContext(), {
      activities: [MEETING, COFFEE],
    });

    expect(activities).toMatchObject([
      { id: 'meeting', archivedAt: null },
      { id: 'coffee', archivedAt: null },
      { id: 'deep-work', archivedAt: parseTime('14:30') },
    ]);
  });

  it('stops only the timer of the omitted activity', async () => {
    const testContext = await createGroupContext({
      entries: [
        buildEntry({ end: null }),
        buildEntry({ activityId: 'meeting', start: '10:00', end: null }),
      ],
    });

    await saveGroupChanges(testContext, { activities: [COFFEE, MEETING] });

    expect(await testContext.listEntries()).toMatchObject([
      { activityId: 'deep-work', state: 'stopped', endAt: parseTime('14:30') },
      { activityId: 'meeting', state: 'running' },
    ]);
  });

  it('keeps archivedAt of an activity that was already archived', async () => {
    const testContext = await createGroupContext({
      activities: [buildActivity({ archivedAt: 5 }), COFFEE],
    });

    const { activities } = await saveGroupChanges(testContext, {
      name: 'Renamed',
    });

    expect(activities[1]).toMatchObject({ id: 'deep-work', archivedAt: 5 });
  });

  it('keeps calendarEventId of an edited activity', async () => {
    const testContext = await createGroupContext({
      activities: [{ ...COFFEE, calendarEventId: 'review' }],
    });

    const { activities } = await saveGroupChanges(testContext, {
      activities: [{ ...COFFEE, name: 'Tea' }],
    });

    expect(activities).toMatchObject([
      { name: 'Tea', calendarEventId: 'review' },
    ]);
  });

  it('archives an omitted option under its id', async () => {
    const { fields } = await saveGroupChanges(await createGroupContext(), {
      fields: [{ ...WHERE, options: [WHERE.options[1]] }],
    });

    expect(fields[0].options).toEqual([
      { id: 2, label: 'Café', archivedAt: null },
      { id: 1, label: 'Home', archivedAt: parseTime('14:30') },
    ]);
  });

  it.each([
    ['narrowed', [{ ...AMOUNT, max: 300 }]],
    ['made required', [{ ...AMOUNT, required: true }]],
    ['removed', []],
  ])('keeps entry values after a field is %s', async (_change, fields) => {
    const testContext = await createGroupContext({
      entries: [buildMoment({ values: { amount: 900 } })],
    });

    await saveGroupChanges(testContext, { fields });

    expect(await testContext.listEntries()).toMatchObject([
      { values: { amount: 900 } },
    ]);
  });

  it('swaps the slots of reordered quick actions', async () => {
    const testContext = await createGroupContext({
      quickActions: [FLAT_WHITE, ESPRESSO],
    });

    const { quickActions } = await saveGroupChanges(testContext, {
      quickActions: [ESPRESSO, FLAT_WHITE],
    });

    expect(quickActions).toMatchObject([
      { id: 'espresso', slot: 1 },
      { id: 'flat-white', slot: 2 },
    ]);
  });
});
