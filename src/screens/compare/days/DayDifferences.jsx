import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import Section from '../../../components/Section';
import { GROUP_ICONS } from '../../../constants/groupIcons';
import { useFormatters } from '../../../context/DeviceContext';
import NoDifferencesNotice from '../components/NoDifferencesNotice';
import { describeDifference, formatDelta } from './dayTexts';

const getEmptyReason = ({ slicesBySide, cutoffMinute }, [dateA, dateB]) => {
  if (dateA === dateB) {
    return 'sameDay';
  }
  if (slicesBySide.some(slices => slices.length > 0)) {
    return 'belowThreshold';
  }
  return cutoffMinute === null ? 'emptyDays' : 'emptyUntilCutoff';
};

const DayDifferences = ({ differences, dayPair, dates, catalog, onSelect }) => {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormatters();
  const dayTitles = dates.map(date => formatRelativeDay(date, 'short'));

  if (differences.length === 0) {
    return <NoDifferencesNotice reason={getEmptyReason(dayPair, dates)} />;
  }

  const renderRow = difference => {
    const { id, name, groupId } = difference.activity;
    const group = catalog.groupsById[groupId];
    const signedDelta = formatDelta(difference, 'signed');
    const spokenDelta = formatDelta(difference, 'spoken');

    return (
      <ListRow
        key={id}
        icon={GROUP_ICONS[group.icon]}
        color={group.color}
        title={name}
        subtitle={describeDifference(difference, dayTitles)}
        label={t('compare.days.differenceLabel', { name, delta: spokenDelta })}
        trailing={
          <AppText variant="button" weight="bold" isTabular>
            {signedDelta}
          </AppText>
        }
        onPress={() => onSelect(id)}
      />
    );
  };

  return (
    <Section title={t('compare.days.differences')}>
      <ListCard>{differences.map(renderRow)}</ListCard>
    </Section>
  );
};

export default DayDifferences;
