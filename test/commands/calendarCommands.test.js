import {
  trackCalendarEvent,
  undoTrackedEvent,
} from '../../src/commands/calendarCommands';
import { logMoment } from '../../src/commands/entryCommands';
import { buildCalendarEvent } from '../support/buildCalendarEvent';
import { BASIC_CATALOG, buildInterval } from '../support/builders';
import { createTestContext } from '../support/createTestContext';
import { listGroups } from '../support/groupFixtures';

let testContext;

beforeEach(async () => {
  testContext = await createTestContext({ records: BASIC_CATALOG });
});

const trackAsMeeting = properties =>
  testContext.runCommand(trackCalendarEvent, {
    event: buildCalendarEvent(properties),
    target: { activityId: 'meeting' },
  });

const trackWithName = activityName =>
  testContext.runCommand(trackCalendarEvent, {
    event: buildCalendarEvent(),
    target: { groupId: 'group', activityName },
  });

describe('trackCalendarEvent', () => {
  it.each([
    ['past', '09:30', '10:15'],
    ['current', '14:00', '15:00'],
    ['future', '18:00', '19:00'],
    ['overnight', '2027-01-13T22:00', '02:00'],
  ])(
    'creates an entry with the times of a %s event',
    async (_tense, start, end) => {
      await trackAsMeeting({ start, end });

      expect(await testContext.listEntries()).toMatchObject([
        {
          activityId: 'meeting',
          kind: 'timed',
          source: 'calendar',
          ...buildInterval(start, end),
        },
      ]);
    },
  );

  it('tracks an all-day event as a moment at the current time', async () => {
    const entry = await trackAsMeeting({
      isAllDay: true,
      start: '2027-01-12T00:00',
      end: '2027-01-16T00:00',
    });

    expect(entry).toMatchObject({
      kind: 'moment',
      ...buildInterval('14:30', '14:30'),
    });
  });

  it('tracks an event without duration as a moment at its start', async () => {
    const entry = await trackAsMeeting({ start: '09:00', end: '09:00' });

    expect(entry).toMatchObject({
      kind: 'moment',
      ...buildInterval('09:00', '09:00'),
    });
  });

  it('rejects a second entry for one occurrence', async () => {
    await trackAsMeeting();

    await expect(trackAsMeeting()).rejects.toHaveProperty(
      'code',
      'EVENT_ALREADY_TRACKED',
    );
  });

  it.each([
    ['another occurrence of the event', { start: '11:00', end: '12:00' }],
    ['another event with the same start', { id: 'other' }],
  ])('tracks %s', async (_description, properties) => {
    await trackAsMeeting();

    await trackAsMeeting(properties);

    expect(await testContext.listEntries()).toHaveLength(2);
  });

  it('appends a new activity to the target group', async () => {
    const { activityId } = await trackWithName('Design review');

    const [{ activities }] = await listGroups(testContext);
    expect(activities[3]).toMatchObject({
      id: activityId,
      name: 'Design review',
      mode: 'timed',
      calendarEventId: 'review',
    });
  });

  it('reuses the activity that already has the name', async () => {
    const entry = await trackWithName(' MEETING ');

    expect(entry.activityId).toBe('meeting');
  });

  it.each([
    ['', 'Enter a name'],
    ['x'.repeat(41), 'at most 40'],
  ])('rejects activityName %j', async (activityName, message) => {
    await expect(trackWithName(activityName)).rejects.toThrow(message);
  });
});

describe('undoTrackedEvent', () => {
  it.each(['Design review', 'Meeting'])(
    'restores the records from before tracking as %s',
    async activityName => {
      const initialGroups = await listGroups(testContext);
      const entry = await trackWithName(activityName);

      await testContext.runCommand(undoTrackedEvent, entry);

      expect(await listGroups(testContext)).toEqual(initialGroups);
      expect(await testContext.listEntries()).toEqual([]);
    },
  );

  it('keeps a new activity that has another entry', async () => {
    const entry = await trackWithName('Design review');
    await testContext.runCommand(logMoment, { activityId: entry.activityId });

    await testContext.runCommand(undoTrackedEvent, entry);

    expect(await testContext.listEntries()).toMatchObject([
      { activityId: entry.activityId, source: 'phone' },
    ]);
  });
});
