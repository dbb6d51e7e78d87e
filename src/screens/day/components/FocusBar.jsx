import { faBullseye } from '@fortawesome/free-solid-svg-icons/faBullseye';
import { View } from 'react-native';
import Icon from '../../../components/Icon';
import { useFormatters } from '../../../context/DeviceContext';
import { useTheme } from '../../../context/ThemeContext';
import { formatDuration } from '../../../localization/formatDuration';
import i18n from '../../../localization/i18n';
import { FOCUS_COLUMN_WIDTH, HOUR_COLUMN_WIDTH } from '../timelineDimensions';

const ICON_SIZE = 9;

const FocusBar = ({ interval: { startAt, endAt }, frame }) => {
  const { colors } = useTheme();
  const { formatTime } = useFormatters();

  return (
    <View
      accessible
      role="img"
      aria-label={i18n.t('day.focusLabel', {
        time: formatTime(startAt),
        duration: formatDuration(endAt - startAt),
      })}
      className="absolute items-center justify-center rounded-md bg-primaryContainer"
      style={{ ...frame, left: HOUR_COLUMN_WIDTH, width: FOCUS_COLUMN_WIDTH }}
    >
      {frame.height > ICON_SIZE && (
        <Icon icon={faBullseye} size={ICON_SIZE} color={colors.primary} />
      )}
    </View>
  );
};

export default FocusBar;
