import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useNavigation } from '@react-navigation/native';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { useFormatters } from '../../../context/DeviceContext';
import { useTheme } from '../../../context/ThemeContext';
import { formatDuration } from '../../../localization/formatDuration';
import i18n from '../../../localization/i18n';
import TimelineText from './TimelineText';

const GapBlock = ({ gap: { startAt, endAt }, frame, date }) => {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { formatTime } = useFormatters();
  const title = i18n.t('day.gap', {
    duration: formatDuration(endAt - startAt),
  });

  return (
    <Touchable
      label={i18n.t('day.gapLabel', {
        title,
        start: formatTime(startAt),
        end: formatTime(endAt),
      })}
      accessibilityHint={i18n.t('day.addEntry')}
      className="flex-row items-center justify-center gap-1.5 rounded-[10px] border border-dashed border-foregroundMuted/40 bg-surface px-1"
      style={frame}
      onPress={() => navigation.navigate('NewEntry', { date, startAt, endAt })}
    >
      <Icon icon={faPlus} size={10} color={colors.foregroundMuted} />
      <TimelineText tone="muted" numberOfLines={2} className="shrink">
        {title}
      </TimelineText>
    </Touchable>
  );
};

export default GapBlock;
