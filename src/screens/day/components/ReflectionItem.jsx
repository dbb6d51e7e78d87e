import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { useFormatters } from '../../../context/DeviceContext';
import { useServices } from '../../../context/ServicesContext';
import { useTheme } from '../../../context/ThemeContext';
import { getLocalDate } from '../../../domain/localTime';
import { joinDetails } from '../../../localization/joinDetails';
import PhotoStrip from '../../photos/components/PhotoStrip';

const ReflectionItem = ({ reflection, onPress }) => {
  const { date, text, photoIds, createdAt, timeZone } = reflection;
  const { t } = useTranslation();
  const { clock } = useServices();
  const { colors } = useTheme();
  const { formatDay, formatTime } = useFormatters();
  const time = formatTime(createdAt, timeZone);
  const createdDate = getLocalDate(clock, timeZone, createdAt);
  const caption =
    createdDate === date
      ? time
      : t('reflection.writtenOn', {
          day: formatDay(createdDate, 'short'),
          time,
        });

  return (
    <View className="gap-2">
      <Touchable
        label={joinDetails([text, caption])}
        accessibilityHint={t('reflection.editHint')}
        className="min-h-[44px] justify-center gap-1"
        onPress={onPress}
      >
        {text !== '' && <AppText tone="secondary">{text}</AppText>}
        <View className="flex-row items-center justify-between gap-2">
          <AppText variant="caption" tone="muted" className="shrink">
            {caption}
          </AppText>
          <Icon icon={faPen} size={11} color={colors.foregroundMuted} />
        </View>
      </Touchable>
      {photoIds.length > 0 && <PhotoStrip photoIds={photoIds} />}
    </View>
  );
};

export default ReflectionItem;
