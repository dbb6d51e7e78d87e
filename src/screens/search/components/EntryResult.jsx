import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { GROUP_ICONS } from '../../../constants/groupIcons';
import { useFormatters } from '../../../context/DeviceContext';
import { useServices } from '../../../context/ServicesContext';
import { getLocalDate } from '../../../domain/localTime';
import { getMatchExcerpt } from '../../../domain/searchMatch';
import { useEntrySummary } from '../../../hooks/useEntrySummary';
import { joinDetails } from '../../../localization/joinDetails';
import HighlightedText from './HighlightedText';
import ResultCard from './ResultCard';

const EntryResult = ({ record: entry, term, catalog, now }) => {
  const navigation = useNavigation();
  const { clock } = useServices();
  const { formatRelativeDay } = useFormatters();
  const { activity, group, time, duration, statuses, values, label } =
    useEntrySummary(entry, catalog, now);
  const date = getLocalDate(clock, entry.timeZone, entry.startAt);
  const dayName = formatRelativeDay(date, 'short');

  return (
    <ResultCard
      label={`${dayName}, ${label}`}
      icon={GROUP_ICONS[group.icon]}
      color={group.color}
      title={
        <HighlightedText
          variant="label"
          excerpt={getMatchExcerpt(activity.name, term)}
        />
      }
      caption={joinDetails([dayName, time, duration, ...statuses])}
      texts={[entry.note, joinDetails(values)].filter(Boolean)}
      term={term}
      onPress={() => navigation.navigate('EntryDetail', { entryId: entry.id })}
    />
  );
};

export default memo(EntryResult);
