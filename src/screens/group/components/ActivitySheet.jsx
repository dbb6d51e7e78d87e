import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import FormField from '../../../components/FormField';
import FormTextField from '../../../components/FormTextField';
import SegmentedControl from '../../../components/SegmentedControl';
import { useDevice } from '../../../context/DeviceContext';
import { ACTIVITY_MODES } from '../../../domain/groupSchemas';
import { createActivityFormSchema } from '../formSchemas';
import DraftItemSheet from './DraftItemSheet';

const ActivitySheet = ({ editor }) => {
  const { t } = useTranslation();
  const locale = useDevice();
  const { item: activity, otherItems, isNew } = editor;
  const otherNames = otherItems.map(({ name }) => name);
  const { control, formState, handleSubmit } = useForm({
    defaultValues: {
      name: activity.name,
      mode: activity.mode,
      autoStopMinutes: String(activity.autoStopMinutes ?? ''),
    },
    mode: 'onChange',
    resolver: zodResolver(createActivityFormSchema({ otherNames, locale })),
  });
  const { field: mode } = useController({ control, name: 'mode' });

  return (
    <DraftItemSheet
      title={t(isNew ? 'activityEditor.newTitle' : 'activityEditor.editTitle')}
      editor={editor}
      isDirty={formState.isDirty}
      removeHint={t('activityEditor.removeHint')}
      onSubmit={handleSubmit(editor.applyChanges)}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('activityEditor.name')}
        placeholder={t('activityEditor.namePlaceholder')}
      />
      <FormField
        label={t('activityEditor.mode')}
        hint={t(`activityEditor.modeHints.${mode.value}`)}
      >
        <SegmentedControl
          label={t('activityEditor.mode')}
          options={ACTIVITY_MODES}
          getTitle={option => t(`activityEditor.modes.${option}`)}
          value={mode.value}
          onChange={mode.onChange}
        />
      </FormField>
      <FormTextField
        control={control}
        name="autoStopMinutes"
        label={t('activityEditor.limit')}
        hint={t(`activityEditor.limitHints.${mode.value}`)}
        placeholder={t('activityEditor.limitPlaceholder')}
        keyboardType="number-pad"
        trailing={
          <AppText variant="caption" tone="secondary">
            {t('activityEditor.limitUnit')}
          </AppText>
        }
      />
    </DraftItemSheet>
  );
};

export default ActivitySheet;
