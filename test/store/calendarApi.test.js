import { CALENDAR_DAY_TABLE } from '../../src/database/calendarDayRepository';
import '../../src/store/calendarApi';
import { externalApi } from '../../src/store/externalApi';
import { buildCalendarEvent } from '../support/buildCalendarEvent';
import { TODAY } from '../support/builders';
import { createTestContext } from '../support/createTestContext';

const EMPTY_HOURS = Array(24).fill(0);

describe('getTodayEvents', () => {
  let testContext;

  const listCalendarDays = () => testContext.listRecords(CALENDAR_DAY_TABLE);
  const readChangeCount = () =>
    testContext.readDatabase(({ transaction }) =>
      transaction.execute('SELECT total_changes()'),
    );

  beforeEach(async () => {
    testContext = await createTestContext();
    Object.assign(testContext.services.calendarSource.state, {
      permissionStatus: 'granted',
      events: [buildCalendarEvent()],
    });
    await testContext.dispatchAction(
      externalApi.endpoints.getTodayEvents.initiate({
        calendarIds: ['work'],
        todayDate: TODAY,
        timeZone: 'UTC',
      }),
    );
  });

  it('stores hourly counts and minutes, and no titles', async () => {
    expect(await listCalendarDays()).toEqual([
      {
        date: TODAY,
        eventCounts: EMPTY_HOURS.with(9, 1),
        scheduledMinutes: EMPTY_HOURS.with(9, 30).with(10, 15),
      },
    ]);
  });

  it('does not start the backup reminder', () => {
    expect(testContext.getState().settings.firstChangeSinceBackupAt).toBeNull();
  });

  it('writes nothing when the events are unchanged', async () => {
    const initialChangeCount = await readChangeCount();

    await testContext.enterForeground();

    expect(
      testContext.services.calendarSource.state.eventRequests,
    ).toHaveLength(2);
    expect(await readChangeCount()).toEqual(initialChangeCount);
  });

  it('replaces the stored day when the events have changed', async () => {
    testContext.services.calendarSource.state.events = [];

    await testContext.enterForeground();

    expect(await listCalendarDays()).toMatchObject([
      { scheduledMinutes: EMPTY_HOURS },
    ]);
  });

  it('stores no row for a day without a read', async () => {
    testContext.setTime('2027-01-16T08:00');

    await testContext.enterForeground();

    expect(await listCalendarDays()).toMatchObject([
      { date: '2027-01-14' },
      { date: '2027-01-16' },
    ]);
  });
});
