import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faRotateLeft } from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import GroupHeading from '../../../components/GroupHeading';
import Icon from '../../../components/Icon';
import { useFormatters } from '../../../context/DeviceContext';
import { useTheme } from '../../../context/ThemeContext';
import { applyBounds } from '../../../domain/entryBounds';
import { getActiveMs } from '../../../domain/timers';
import { formatDuration } from '../../../localization/formatDuration';
import { getLogStatus } from '../getLogStatus';

/** Its caption has the time or the duration that Save would store. */
const EntrySheetHeader = ({ control, entry, activity, group, onUndo }) => {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { colors } = useTheme();
  const [startAt, endAt] = useWatch({ control, name: ['startAt', 'endAt'] });
  const status = getLogStatus(entry);

  const getStatusParams = () => {
    if (status !== 'stopped') {
      return { time: formatTime(startAt, entry.timeZone) };
    }
    const draft = applyBounds(entry, { startAt, endAt });
    return { duration: formatDuration(getActiveMs(draft, endAt)) };
  };

  const caption = (
    <View className="flex-row items-center gap-1.5">
      <Icon icon={faCircleCheck} size={12} color={colors.primary} />
      <AppText variant="caption" tone="primary" className="shrink">
        {t(`entry.status.${status}`, getStatusParams())}
      </AppText>
    </View>
  );

  return (
    <GroupHeading group={group} title={activity.name} caption={caption}>
      <Button
        title={t('common.undo')}
        icon={faRotateLeft}
        variant="secondary"
        size="small"
        onPress={onUndo}
      />
    </GroupHeading>
  );
};

export default EntrySheetHeader;
