import { Fragment } from 'react';
import { View } from 'react-native';
import Divider from '../../../components/Divider';
import ListRow from '../../../components/ListRow';
import Sheet from '../../../components/Sheet';
import { GROUP_ICONS } from '../../../constants/groupIcons';
import { useEntrySummary } from '../../../hooks/useEntrySummary';
import { joinDetails } from '../../../localization/joinDetails';

const EntryRow = ({ entry, dayModel: { catalog, now }, onPress }) => {
  const { activity, group, time, duration, statuses, label } = useEntrySummary(
    entry,
    catalog,
    now,
  );

  return (
    <ListRow
      icon={GROUP_ICONS[group.icon]}
      color={group.color}
      title={activity.name}
      subtitle={joinDetails([time, duration, ...statuses])}
      label={label}
      accessibilityHint={entry.note}
      onPress={onPress}
    />
  );
};

const EntryListSheet = ({ title, entries, dayModel, onSelect, onClose }) => (
  <Sheet title={title} onClose={onClose}>
    <View className="-mt-2">
      {entries.map((entry, index) => (
        <Fragment key={entry.id}>
          {index > 0 && <Divider />}
          <EntryRow
            entry={entry}
            dayModel={dayModel}
            onPress={() => onSelect(entry)}
          />
        </Fragment>
      ))}
    </View>
  </Sheet>
);

export default EntryListSheet;
