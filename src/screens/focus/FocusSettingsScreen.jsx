import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Card from '../../components/Card';
import DetailHeader from '../../components/DetailHeader';
import FormTextField from '../../components/FormTextField';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import StepperField from './components/StepperField';
import { FOCUS_SETTINGS_SCHEMA, getFormValues } from './focusSettingsForm';

const FocusSettingsScreen = () => {
  const { t } = useTranslation();
  const focusSettings = useSetting('focus');
  const updateSettings = useUpdateSettings();
  const { control, formState, handleSubmit } = useForm({
    mode: 'onChange',
    resolver: zodResolver(FOCUS_SETTINGS_SCHEMA),
    defaultValues: getFormValues(focusSettings),
  });
  const { discardDialog, closeScreen } = useDiscardGuard(formState.isDirty);

  const handleSave = handleSubmit(async values => {
    const { isSuccess } = await updateSettings({
      focus: { ...focusSettings, ...values },
    });
    if (isSuccess) {
      closeScreen();
    }
  });

  const header = (
    <DetailHeader title={t('focusSettings.title')}>
      <Button
        size="small"
        title={t('common.save')}
        disabled={!formState.isValid}
        onPress={handleSave}
      />
    </DetailHeader>
  );

  return (
    <Screen header={header}>
      <Section title={t('focusSettings.goalSection')}>
        <Card className="gap-3">
          <FormTextField
            control={control}
            name="goalLabel"
            label={t('focusSettings.fields.goalLabel')}
            placeholder={t('focusSettings.goalPlaceholder')}
          />
          <StepperField control={control} name="dailyGoal" unit="sessions" />
        </Card>
      </Section>
      <Section
        title={t('focusSettings.durationsSection')}
        footnote={t('focusSettings.durationsFootnote')}
      >
        <Card className="gap-3">
          <StepperField
            control={control}
            name="focusMin"
            unit="minutes"
            step={5}
          />
          <StepperField control={control} name="shortMin" unit="minutes" />
          <StepperField
            control={control}
            name="longMin"
            unit="minutes"
            step={5}
          />
          <StepperField control={control} name="longEvery" unit="sessions" />
        </Card>
      </Section>
      {discardDialog}
    </Screen>
  );
};

export default FocusSettingsScreen;
