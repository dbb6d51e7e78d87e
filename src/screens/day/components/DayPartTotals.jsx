import { faCloudSun } from '@fortawesome/free-solid-svg-icons/faCloudSun';
import { faMoon } from '@fortawesome/free-solid-svg-icons/faMoon';
import { faSun } from '@fortawesome/free-solid-svg-icons/faSun';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Icon from '../../../components/Icon';
import { useTheme } from '../../../context/ThemeContext';
import { getDayPartTotals } from '../../../domain/dayTotals';
import { formatDuration } from '../../../localization/formatDuration';
import TimelineText from './TimelineText';

const DAY_PARTS = [
  { titleKey: 'day.morning', totalName: 'morningMs', icon: faCloudSun },
  { titleKey: 'day.afternoon', totalName: 'afternoonMs', icon: faSun },
  { titleKey: 'day.evening', totalName: 'eveningMs', icon: faMoon },
];

const DayPartTotals = ({ slices }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const totals = getDayPartTotals(slices);

  return (
    <View className="flex-row">
      {DAY_PARTS.map(({ titleKey, totalName, icon }) => {
        const duration = formatDuration(totals[totalName]);
        return (
          <View
            key={totalName}
            accessible
            role="group"
            aria-label={t('day.partLabel', { part: t(titleKey), duration })}
            className="flex-1 items-center"
          >
            <View className="flex-row items-center gap-1.5">
              <Icon icon={icon} size={12} color={colors.foregroundMuted} />
              <TimelineText tone="muted">{t(titleKey)}</TimelineText>
            </View>
            <TimelineText variant="title">
              {totals[totalName] > 0 ? duration : t('day.noTime')}
            </TimelineText>
          </View>
        );
      })}
    </View>
  );
};

export default DayPartTotals;
