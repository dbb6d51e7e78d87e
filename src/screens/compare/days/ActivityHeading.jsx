import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActivityPickerSheet from '../../../components/ActivityPickerSheet';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import IconTile from '../../../components/IconTile';
import Touchable from '../../../components/Touchable';
import { GROUP_ICONS } from '../../../constants/groupIcons';
import { useTheme } from '../../../context/ThemeContext';

/** Names the compared activity, and opens the picker that changes it. */
const ActivityHeading = ({ activity, catalog, onChange }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const group = catalog.groupsById[activity.groupId];

  return (
    <>
      <Touchable
        label={t('compare.days.activityLabel', { name: activity.name })}
        className="-my-0.5 min-h-[44px] flex-row items-center gap-3"
        onPress={() => setIsPickerOpen(true)}
      >
        <IconTile icon={GROUP_ICONS[group.icon]} color={group.color} />
        <AppText variant="title" className="flex-1">
          {activity.name}
        </AppText>
        <Icon icon={faChevronDown} size={14} color={colors.foregroundMuted} />
      </Touchable>
      {isPickerOpen && (
        <ActivityPickerSheet
          title={t('compare.days.pickActivity')}
          groups={catalog.groups}
          selectedActivityId={activity.id}
          onSelect={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
};

export default ActivityHeading;
