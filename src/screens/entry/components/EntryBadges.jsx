import { faCalendarDay } from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faHourglassEnd } from '@fortawesome/free-solid-svg-icons/faHourglassEnd';
import { faPenToSquare } from '@fortawesome/free-solid-svg-icons/faPenToSquare';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import { useTheme } from '../../../context/ThemeContext';
import { needsDetails } from '../../../domain/fieldValidation';

const BADGES = [
  {
    name: 'needsDetails',
    icon: faPenToSquare,
    color: 'amber',
    isShown: needsDetails,
  },
  {
    name: 'autoStopped',
    icon: faHourglassEnd,
    color: 'slate',
    isShown: entry => entry.state === 'autoStopped',
  },
  {
    name: 'watch',
    icon: faClock,
    color: 'slate',
    isShown: entry => entry.source === 'watch',
  },
  {
    name: 'calendar',
    icon: faCalendarDay,
    color: 'slate',
    isShown: entry => entry.source === 'calendar',
  },
];

const EntryBadges = ({ entry, group }) => {
  const { t } = useTranslation();
  const { getAccent } = useTheme();
  const badges = BADGES.filter(badge => badge.isShown(entry, group));

  if (badges.length === 0) {
    return null;
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      {badges.map(({ name, icon, color }) => (
        <View
          key={name}
          className="max-w-full flex-row items-center gap-1.5 rounded-full px-3 py-1.5"
          style={{ backgroundColor: getAccent(color).tint }}
        >
          <Icon icon={icon} size={12} color={getAccent(color).color} />
          <AppText variant="caption" weight="semibold" className="shrink">
            {t(`entry.badge.${name}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
};

export default EntryBadges;
