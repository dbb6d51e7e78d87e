import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import { useTheme } from '../../../context/ThemeContext';
import { getTotalMs } from '../../../domain/dayTotals';
import {
  getNextLongBreakNumber,
  getPhaseProgress,
  isGoalReached,
} from '../../../domain/focusPhases';
import { useDaySlices } from '../../../hooks/useDaySlices';
import { formatDuration } from '../../../localization/formatDuration';
import { floorToMinute } from '../../../domain/durations';
import GoalSegments from './GoalSegments';

const GoalCard = ({ focusDay }) => {
  const { completedCount, date, focusPhases, focusSession, settings } =
    focusDay;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { days, now } = useDaySlices({
    entries: focusPhases,
    fromDate: date,
    toDate: date,
    readAt: focusDay.now,
  });

  const { dailyGoal, goalLabel } = settings.focus;
  const isReached = isGoalReached(completedCount, settings.focus);
  const totalMs = floorToMinute(getTotalMs(days[0].slices));

  return (
    <Card
      className="gap-3"
      style={isReached && { backgroundColor: colors.primaryContainer }}
    >
      <View className="flex-row items-center gap-3">
        <AppText variant="title" className="flex-1">
          {goalLabel || t('focus.goal.defaultLabel')}
        </AppText>
        <AppText isTabular variant="label" tone="primary">
          {t('focus.goal.count', {
            completed: completedCount,
            goal: dailyGoal,
          })}
        </AppText>
      </View>
      <GoalSegments
        dailyGoal={dailyGoal}
        completedCount={completedCount}
        phaseProgress={
          focusSession?.phase === 'focus'
            ? getPhaseProgress(focusSession, now)
            : 0
        }
      />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <AppText variant="caption" tone={isReached ? 'secondary' : 'muted'}>
          {t('focus.goal.total', { duration: formatDuration(totalMs) })}
        </AppText>
        {isReached ? (
          <View className="flex-row items-center gap-1.5">
            <Icon icon={faCircleCheck} size={14} color={colors.primary} />
            <AppText variant="caption" weight="semibold" tone="primary">
              {t('focus.goal.reached')}
            </AppText>
          </View>
        ) : (
          <AppText variant="caption" tone="muted">
            {t('focus.goal.nextLongBreak', {
              number: getNextLongBreakNumber(completedCount, settings.focus),
            })}
          </AppText>
        )}
      </View>
    </Card>
  );
};

export default GoalCard;
