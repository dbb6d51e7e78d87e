import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Chip from '../../../components/Chip';
import ChipGroup from '../../../components/ChipGroup';
import FormTextField from '../../../components/FormTextField';
import { GROUP_ICONS } from '../../../constants/groupIcons';
import { findActiveByName, findById } from '../../../domain/catalogItems';

const NamedActivityInputs = ({ control, activeGroups }) => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'groupId' });
  const activityName = useWatch({ control, name: 'activityName' });
  const selectedGroup = findById(activeGroups, field.value);
  const existingActivity =
    selectedGroup && findActiveByName(selectedGroup.activities, activityName);

  return (
    <>
      <FormTextField
        control={control}
        name="activityName"
        label={t('activityEditor.name')}
        hint={t(
          existingActivity
            ? 'calendar.trackSheet.existingHint'
            : 'calendar.trackSheet.newHint',
        )}
      />
      <ChipGroup
        label={t('calendar.trackSheet.group')}
        error={fieldState.error?.message}
      >
        {activeGroups.map(group => (
          <Chip
            key={group.id}
            title={group.name}
            icon={GROUP_ICONS[group.icon]}
            isSelected={group === selectedGroup}
            onPress={() => field.onChange(group.id)}
          />
        ))}
      </ChipGroup>
    </>
  );
};

export default NamedActivityInputs;
