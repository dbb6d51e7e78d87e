import { memo } from 'react';
import { View } from 'react-native';
import DayBar from '../../../components/DayBar';
import { useDevice } from '../../../context/DeviceContext';
import { useServices } from '../../../context/ServicesContext';
import { useTheme } from '../../../context/ThemeContext';
import { getActivityWithGroup } from '../../../domain/catalog';
import { isMomentSlice } from '../../../domain/dayTotals';
import {
  getLocalDay,
  getMinuteOfDay,
  getMinuteRange,
} from '../../../domain/localTime';
import { getDayPercentage } from '../../../utils/getDayPercentage';

const MomentMarker = memo(({ minuteOfDay, color }) => (
  <View
    testID="summary-moment-marker"
    className="absolute -top-3 -ml-[3.5px] h-[7px] w-[7px] rounded-full"
    style={{ left: getDayPercentage(minuteOfDay), backgroundColor: color }}
  />
));

/** The day's timers as bars, its moments as markers, and a line at `now`. */
const SummaryTimeline = ({ date, slices, catalog, now }) => {
  const { clock } = useServices();
  const { timeZone } = useDevice();
  const { getActivityColor } = useTheme();
  const nowMinute = getMinuteOfDay(getLocalDay(clock, timeZone, date), now);

  const getEntryColor = entry => {
    const { activity, group } = getActivityWithGroup(catalog, entry.activityId);
    return getActivityColor(group, activity);
  };

  const segments = slices.flatMap(({ record, day, intervals }) =>
    intervals.map(interval => ({
      ...getMinuteRange(day, interval),
      color: getEntryColor(record),
    })),
  );

  return (
    <View className="pt-3.5">
      <DayBar segments={segments}>
        <View
          className="absolute -bottom-1 -top-1 -ml-px w-0.5 rounded-full bg-foreground"
          style={{ left: getDayPercentage(nowMinute) }}
        />
        {slices.filter(isMomentSlice).map(({ record, day }) => (
          <MomentMarker
            key={record.id}
            minuteOfDay={getMinuteOfDay(day, record.startAt)}
            color={getEntryColor(record)}
          />
        ))}
      </DayBar>
    </View>
  );
};

export default SummaryTimeline;
