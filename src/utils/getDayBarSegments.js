import { getActivityWithGroup } from '../domain/catalog';
import { getMinuteRange } from '../domain/localTime';

/** Returns the `segments` of a DayBar for the entry `slices` of one day. */
export const getDayBarSegments = (slices, catalog, { getActivityColor }) =>
  slices.flatMap(({ record, day, intervals }) => {
    const { activity, group } = getActivityWithGroup(
      catalog,
      record.activityId,
    );
    const color = getActivityColor(group, activity);
    return intervals.map(interval => ({
      ...getMinuteRange(day, interval),
      color,
    }));
  });
