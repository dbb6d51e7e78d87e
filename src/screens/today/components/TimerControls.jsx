import { faPause } from '@fortawesome/free-solid-svg-icons/faPause';
import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { faRightLeft } from '@fortawesome/free-solid-svg-icons/faRightLeft';
import { faStop } from '@fortawesome/free-solid-svg-icons/faStop';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import ActivityPickerSheet from '../../../components/ActivityPickerSheet';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import IconButton from '../../../components/IconButton';
import Touchable from '../../../components/Touchable';
import { useTheme } from '../../../context/ThemeContext';
import { useDoubleTapGuard } from '../../../hooks/useDoubleTapGuard';

// In a narrower window, the digits and a titled Stop button do not fit one row.
const MIN_WIDTH_FOR_STOP_TITLE = 375;

const TimerControls = ({ entry, name, color, groups, actions }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const [isSwitching, setIsSwitching] = useState(false);
  const handleStop = useDoubleTapGuard(() => actions.stopTimer(entry.id));

  return (
    <View className="flex-row gap-1.5">
      <IconButton
        icon={faRightLeft}
        iconColor={color}
        label={t('today.timer.switch', { name })}
        onPress={() => setIsSwitching(true)}
      />
      {entry.state === 'paused' ? (
        <IconButton
          icon={faPlay}
          iconColor={color}
          label={t('today.timer.resume', { name })}
          onPress={() => actions.resumeTimer(entry.id)}
        />
      ) : (
        <IconButton
          icon={faPause}
          iconColor={color}
          label={t('today.timer.pause', { name })}
          onPress={() => actions.pauseTimer(entry.id)}
        />
      )}
      <Touchable
        label={t('today.timer.stop', { name })}
        className="min-h-[44px] flex-row items-center gap-1.5 rounded-full px-[15px]"
        style={{ backgroundColor: color }}
        onPress={handleStop}
      >
        <Icon icon={faStop} size={14} color={colors.onPrimary} />
        {width >= MIN_WIDTH_FOR_STOP_TITLE && (
          <AppText variant="label" tone="onPrimary">
            {t('today.timer.stopTitle')}
          </AppText>
        )}
      </Touchable>
      {isSwitching && (
        <ActivityPickerSheet
          title={t('today.timer.switchTitle', { name })}
          groups={groups}
          isSelectable={({ id, mode }) =>
            mode === 'timed' && id !== entry.activityId
          }
          onSelect={activityId => actions.switchTimer(entry.id, activityId)}
          onClose={() => setIsSwitching(false)}
        />
      )}
    </View>
  );
};

export default TimerControls;
