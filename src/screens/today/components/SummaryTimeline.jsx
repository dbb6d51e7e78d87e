import { memo } from 'react';
import { View } from 'react-native';
import DayBar from '../../../components/DayBar';
import { useDevice } from '../../../context/DeviceContext';
import { useServices } from '../../../context/ServicesContext';
import { useTheme } from '../../../context/ThemeContext';
import { getActivityWithGroup } from '../../../domain/catalog';
import { isMomentSlice } from '../../../domain/dayTotals';
import { getLocalDay, getMinuteOfDay } from '../../../domain/localTime';
import { getDayBarSegments } from '../../../utils/getDayBarSegments';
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
  const theme = useTheme();
  const nowMinute = getMinuteOfDay(getLocalDay(clock, timeZone, date), now);

  const getEntryColor = entry => {
    const { activity, group } = getActivityWithGroup(catalog, entry.activityId);
    return theme.getActivityColor(group, activity);
  };

  return (
    <View className="pt-3.5">
      <DayBar segments={getDayBarSegments(slices, catalog, theme)}>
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
