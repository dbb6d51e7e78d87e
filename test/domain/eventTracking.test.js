import { suggestNamedActivity } from '../../src/domain/eventTracking';
import { buildCalendarEvent } from '../support/buildCalendarEvent';
import { buildActivity, buildGroup } from '../support/builders';

describe('suggestNamedActivity', () => {
  it.each([
    [
      'the activity of an earlier occurrence',
      { name: 'Reviews', calendarEventId: 'review' },
      { groupId: 'group', activityName: 'Reviews' },
    ],
    [
      'an activity with the title of the event',
      { name: 'design REVIEW' },
      { groupId: 'group', activityName: 'design REVIEW' },
    ],
    [
      'a new activity instead of an archived one',
      { calendarEventId: 'review', archivedAt: 1 },
      { groupId: null, activityName: 'Design review' },
    ],
  ])('suggests %s', (_description, activityProperties, expected) => {
    const groups = [
      buildGroup({ id: 'other', activities: [] }),
      buildGroup({ activities: [buildActivity(activityProperties)] }),
    ];

    expect(suggestNamedActivity(groups, buildCalendarEvent())).toEqual(
      expected,
    );
  });
});
