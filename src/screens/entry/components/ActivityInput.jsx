import { faShapes } from '@fortawesome/free-solid-svg-icons/faShapes';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ActivityPickerSheet from '../../../components/ActivityPickerSheet';
import ListRow from '../../../components/ListRow';
import { GROUP_ICONS } from '../../../constants/groupIcons';
import { getActivityWithGroup } from '../../../domain/catalog';

/** Starts with its picker open when the form has no activity. */
const ActivityInput = ({ control, catalog, onSelect }) => {
  const { t } = useTranslation();
  const { field } = useController({
    control,
    name: 'activityId',
    rules: { deps: ['startAt', 'endAt', 'values', 'note'] },
  });
  const [isPicking, setIsPicking] = useState(field.value === null);

  const getRowProps = () => {
    if (field.value === null) {
      return { icon: faShapes, title: t('entry.chooseActivity') };
    }
    const { activity, group } = getActivityWithGroup(catalog, field.value);
    return {
      icon: GROUP_ICONS[group.icon],
      color: group.color,
      label: t('entry.changeActivity', { name: activity.name }),
      title: activity.name,
      subtitle: group.name,
    };
  };

  const handleSelect = activityId => {
    onSelect?.(catalog.activitiesById[activityId]);
    field.onChange(activityId);
  };

  return (
    <>
      <ListRow {...getRowProps()} onPress={() => setIsPicking(true)} />
      {isPicking && (
        <ActivityPickerSheet
          title={t('entry.chooseActivity')}
          groups={catalog.groups}
          selectedActivityId={field.value}
          onSelect={handleSelect}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
};

export default ActivityInput;
