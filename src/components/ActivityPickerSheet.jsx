import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GROUP_ICONS } from '../constants/groupIcons';
import { isActive } from '../domain/catalog';
import AppText from './AppText';
import Chip from './Chip';
import IconTile from './IconTile';
import Sheet from './Sheet';

/**
 * Lists the unarchived activities that pass `isSelectable`, by group.
 * `children` follow the list.
 */
const ActivityPickerSheet = ({
  title,
  groups,
  selectedActivityId,
  isSelectable = () => true,
  onSelect,
  onClose,
  children,
}) => {
  const { t } = useTranslation();
  const sections = groups
    .filter(isActive)
    .map(group => ({
      group,
      activities: group.activities.filter(isActive).filter(isSelectable),
    }))
    .filter(({ activities }) => activities.length > 0);

  const handleSelect = activity => {
    onClose();
    onSelect(activity.id);
  };

  return (
    <Sheet title={title} onClose={onClose}>
      {sections.length === 0 && (
        <AppText tone="secondary">{t('activityPicker.empty')}</AppText>
      )}
      {sections.map(({ group, activities }) => (
        <View key={group.id} className="gap-2">
          <View className="flex-row items-center gap-2">
            <IconTile
              icon={GROUP_ICONS[group.icon]}
              color={group.color}
              size={28}
            />
            <AppText variant="label" tone="secondary" className="flex-1">
              {group.name}
            </AppText>
          </View>
          <View
            role="radiogroup"
            aria-label={group.name}
            className="flex-row flex-wrap gap-2"
          >
            {activities.map(activity => (
              <Chip
                key={activity.id}
                title={activity.name}
                isSelected={activity.id === selectedActivityId}
                onPress={() => handleSelect(activity)}
              />
            ))}
          </View>
        </View>
      ))}
      {children}
    </Sheet>
  );
};

export default ActivityPickerSheet;
