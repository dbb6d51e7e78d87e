import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faStop } from '@fortawesome/free-solid-svg-icons/faStop';
import { memo } from 'react';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { useTheme } from '../../../context/ThemeContext';
import { useDoubleTapGuard } from '../../../hooks/useDoubleTapGuard';
import i18n from '../../../localization/i18n';

/** `openEntryId` is undefined unless the activity has a running or paused timer. */
const ActivityChip = ({
  activity,
  groupColor,
  momentCount,
  openEntryId,
  actions,
}) => {
  const accent = useTheme().getAccent(groupColor);
  const { id, name, mode } = activity;
  const hasOpenTimer = openEntryId !== undefined;
  const hasTimerButton = mode === 'timed' || hasOpenTimer;

  const handleStart = () => actions.startTimer(id);
  const handleLog = useDoubleTapGuard(() => actions.logMoment(id));
  const handleToggle = useDoubleTapGuard(
    hasOpenTimer ? () => actions.stopTimer(openEntryId) : handleStart,
  );

  return (
    <View
      className="max-w-full flex-row items-center rounded-[22px]"
      style={{ backgroundColor: hasOpenTimer ? accent.color : accent.tint }}
    >
      <Touchable
        label={i18n.t('today.activity.log', { name })}
        accessibilityValue={{
          text: i18n.t('today.activity.count', { count: momentCount }),
        }}
        accessibilityActions={[
          { name: 'longpress', label: i18n.t('today.activity.startAction') },
        ]}
        className={`min-h-[44px] min-w-[44px] shrink flex-row items-center gap-1.5 py-2 pl-3.5 ${hasTimerButton ? 'pr-1' : 'pr-3.5'}`}
        onPress={handleLog}
        onLongPress={handleStart}
        onAccessibilityAction={handleStart}
      >
        {!hasTimerButton && (
          <Icon icon={faPlus} size={11} color={accent.color} />
        )}
        <AppText
          variant="label"
          tone={hasOpenTimer ? 'onPrimary' : 'foreground'}
          className="shrink"
        >
          {name}
        </AppText>
        {momentCount > 0 && (
          <AppText
            variant="caption"
            tone={hasOpenTimer ? 'onPrimary' : 'secondary'}
          >
            {momentCount}
          </AppText>
        )}
      </Touchable>
      {hasTimerButton && (
        <Touchable
          label={i18n.t(
            hasOpenTimer ? 'today.activity.stop' : 'today.activity.start',
            { name },
          )}
          className="p-1.5"
          onPress={handleToggle}
        >
          <View className="h-8 w-8 items-center justify-center rounded-full bg-surface">
            <Icon
              icon={hasOpenTimer ? faStop : faPlay}
              size={12}
              color={accent.color}
            />
          </View>
        </Touchable>
      )}
    </View>
  );
};

export default memo(ActivityChip);
