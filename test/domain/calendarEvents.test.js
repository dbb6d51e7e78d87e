import { sortEvents, summarizeEvents } from '../../src/domain/calendarEvents';
import { getLocalDay } from '../../src/domain/localTime';
import { createFakeClock } from '../fakes/fakeClock';
import { buildCalendarEvent } from '../support/buildCalendarEvent';
import { TODAY } from '../support/builders';

const getNonZeroHours = values =>
  Object.fromEntries([...values.entries()].filter(([, value]) => value !== 0));

describe('summarizeEvents', () => {
  it.each([
    {
      rule: 'splits minutes at the hour',
      events: [{ start: '09:30', end: '10:15' }],
      counts: { 9: 1 },
      minutes: { 9: 30, 10: 15 },
    },
    {
      rule: 'counts overlapping minutes once',
      events: [
        { start: '09:00', end: '09:40' },
        { start: '09:20', end: '09:50' },
      ],
      counts: { 9: 2 },
      minutes: { 9: 50 },
    },
    {
      rule: 'clips an event that started the day before',
      events: [{ start: '2027-01-13T23:00', end: '00:30' }],
      counts: {},
      minutes: { 0: 30 },
    },
    {
      rule: 'excludes all-day events',
      events: [{ start: '00:00', end: '2027-01-15T00:00', isAllDay: true }],
      counts: {},
      minutes: {},
    },
  ])('$rule', ({ events, counts, minutes }) => {
    const day = getLocalDay(createFakeClock(), 'UTC', TODAY);

    const summary = summarizeEvents(day, events.map(buildCalendarEvent));

    expect(getNonZeroHours(summary.eventCounts)).toEqual(counts);
    expect(getNonZeroHours(summary.scheduledMinutes)).toEqual(minutes);
  });

  it('has no minutes in the hour that daylight saving skips', () => {
    const day = getLocalDay(createFakeClock(), 'Europe/Berlin', '2027-03-28');
    const event = buildCalendarEvent({
      start: '2027-03-28T01:30+01:00',
      end: '2027-03-28T03:30+02:00',
    });

    const { scheduledMinutes } = summarizeEvents(day, [event]);

    expect(getNonZeroHours(scheduledMinutes)).toEqual({ 1: 30, 3: 30 });
  });
});

describe('sortEvents', () => {
  it('sorts all-day events first and the others by start', () => {
    const events = sortEvents([
      buildCalendarEvent({ id: 'morning' }),
      buildCalendarEvent({ id: 'overnight', start: '2027-01-13T22:00' }),
      buildCalendarEvent({ id: 'all-day', start: '00:00', isAllDay: true }),
    ]);

    expect(events.map(event => event.id)).toEqual([
      'all-day',
      'overnight',
      'morning',
    ]);
  });
});
