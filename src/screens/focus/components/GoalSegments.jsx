import { range } from 'd3-array';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const MAX_WIDE_SEGMENT_COUNT = 10;

const Segment = memo(({ fillPercentage }) => (
  <View className="h-2.5 flex-1 overflow-hidden rounded-full bg-surfaceVariant">
    {fillPercentage > 0 && (
      <View
        className="h-full bg-primary"
        style={{ width: `${fillPercentage}%` }}
      />
    )}
  </View>
));

/** One segment for each session. `phaseProgress` partly fills the current one. */
const GoalSegments = ({ dailyGoal, completedCount, phaseProgress }) => {
  const { t } = useTranslation();

  const getFillPercentage = index =>
    100 * Math.min(1, Math.max(0, completedCount + phaseProgress - index));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('focus.goal.progressLabel')}
      aria-valuemin={0}
      aria-valuemax={dailyGoal}
      aria-valuenow={Math.min(completedCount, dailyGoal)}
      className={`flex-row ${dailyGoal > MAX_WIDE_SEGMENT_COUNT ? 'gap-[3px]' : 'gap-1.5'}`}
    >
      {range(dailyGoal).map(index => (
        <Segment key={index} fillPercentage={getFillPercentage(index)} />
      ))}
    </View>
  );
};

export default GoalSegments;
