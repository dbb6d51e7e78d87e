import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Icon from '../../../components/Icon';
import { useTheme } from '../../../context/ThemeContext';
import { useEventText } from '../hooks/useEventText';

const EventRow = ({ event, color, isTracked, onTrack }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { title, timeRange } = useEventText(event);

  return (
    <View className="min-h-[62px] flex-row items-center gap-3 py-2">
      <View
        className="my-1 w-1 self-stretch rounded-full"
        style={{ backgroundColor: color }}
      />
      <View accessible className="flex-1">
        <AppText variant="label" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" tone="muted">
          {timeRange}
        </AppText>
      </View>
      {isTracked ? (
        <View className="flex-row items-center gap-1.5">
          <Icon icon={faCircleCheck} size={14} color={colors.primary} />
          <AppText variant="label" tone="primary">
            {t('calendar.tracked')}
          </AppText>
        </View>
      ) : (
        <Button
          title={t('calendar.track')}
          label={t('calendar.trackLabel', { title })}
          variant="secondary"
          size="small"
          onPress={() => onTrack(event)}
        />
      )}
    </View>
  );
};

export default memo(EventRow);
