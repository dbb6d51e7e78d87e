import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faRotateLeft } from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import GroupHeading from '../../../components/GroupHeading';
import Icon from '../../../components/Icon';
import { useFormatters } from '../../../context/DeviceContext';
import { useTheme } from '../../../context/ThemeContext';
import { getActiveMs } from '../../../domain/timers';
import { formatDuration } from '../../../localization/formatDuration';
import { getLogStatus } from '../getLogStatus';

const EntrySheetHeader = ({ entry, activity, group, onUndo }) => {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { colors } = useTheme();
  const status = getLogStatus(entry);
  const statusParams =
    status === 'stopped'
      ? { duration: formatDuration(getActiveMs(entry, entry.endAt)) }
      : { time: formatTime(entry.startAt, entry.timeZone) };

  const caption = (
    <View className="flex-row items-center gap-1.5">
      <Icon icon={faCircleCheck} size={12} color={colors.primary} />
      <AppText variant="caption" tone="primary" className="shrink">
        {t(`entry.status.${status}`, statusParams)}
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
