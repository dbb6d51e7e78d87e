import { faPenToSquare } from '@fortawesome/free-solid-svg-icons/faPenToSquare';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import Sheet from '../../../components/Sheet';
import { GROUP_ICONS } from '../../../constants/groupIcons';
import { useFormatters } from '../../../context/DeviceContext';
import { getActivityWithGroup } from '../../../domain/catalog';
import {
  listMissingFields,
  needsDetails,
} from '../../../domain/fieldValidation';
import CardTransition from './CardTransition';

/** Opens the one entry that needs details, or a list if there are several. */
const IncompleteEntriesCard = ({ slices, catalog }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime } = useFormatters();
  const [isListOpen, setIsListOpen] = useState(false);
  const items = slices
    .map(({ record: entry }) => ({
      entry,
      ...getActivityWithGroup(catalog, entry.activityId),
    }))
    .filter(({ entry, group }) => needsDetails(entry, group));

  if (items.length === 0) {
    return null;
  }

  const describeEntry = ({ entry, activity }) =>
    t('today.incomplete.entry', {
      name: activity.name,
      time: formatTime(entry.startAt, entry.timeZone),
    });

  const describeMissingFields = ({ entry, group }) => {
    const labels = listMissingFields(entry, group).map(field => field.label);
    return t('today.incomplete.missing', { labels: labels.join(', ') });
  };

  const openEntry = ({ entry }) => {
    setIsListOpen(false);
    navigation.navigate('EntryDetail', { entryId: entry.id });
  };

  const isSingleEntry = items.length === 1;

  return (
    <CardTransition>
      <ListCard>
        <ListRow
          icon={faPenToSquare}
          color="amber"
          title={t('today.incomplete.title')}
          subtitle={
            isSingleEntry
              ? describeEntry(items[0])
              : t('today.incomplete.count', { count: items.length })
          }
          onPress={() =>
            isSingleEntry ? openEntry(items[0]) : setIsListOpen(true)
          }
        />
      </ListCard>
      {isListOpen && (
        <Sheet
          title={t('today.incomplete.title')}
          onClose={() => setIsListOpen(false)}
        >
          <View>
            {items.map(item => (
              <ListRow
                key={item.entry.id}
                icon={GROUP_ICONS[item.group.icon]}
                color={item.group.color}
                title={describeEntry(item)}
                subtitle={describeMissingFields(item)}
                onPress={() => openEntry(item)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </CardTransition>
  );
};

export default IncompleteEntriesCard;
