import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import DetailHeader from '../../../components/DetailHeader';
import Screen from '../../../components/Screen';
import { useFormatters } from '../../../context/DeviceContext';
import { saveReflection } from '../../../commands/reflectionCommands';
import { reflectionSchema } from '../../../domain/reflections';
import { useCommand } from '../../../hooks/useCommand';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import PhotoInput from '../../photos/components/PhotoInput';
import DeleteReflectionButton from './DeleteReflectionButton';
import ReflectionTextField from './ReflectionTextField';

/** A `reflection` without an `id` is new. */
const ReflectionForm = ({ reflection }) => {
  const { id: reflectionId, date, text, photoIds } = reflection;
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const runSave = useCommand(saveReflection);
  const { control, formState, handleSubmit } = useForm({
    mode: 'onChange',
    resolver: zodResolver(reflectionSchema),
    defaultValues: { text, photoIds },
  });
  const { field: photoField } = useController({
    control,
    name: 'photoIds',
    rules: { deps: 'text' },
  });
  const { discardDialog, closeScreen } = useDiscardGuard(formState.isDirty);
  const isNew = reflectionId === undefined;

  const handleSave = async content => {
    const { isSuccess } = await runSave({ reflectionId, date, ...content });
    if (isSuccess) {
      closeScreen();
    }
  };

  return (
    <Screen
      header={
        <DetailHeader
          title={t(isNew ? 'reflection.newTitle' : 'reflection.title')}
        >
          {!isNew && (
            <DeleteReflectionButton
              reflectionId={reflectionId}
              onDeleted={closeScreen}
            />
          )}
        </DetailHeader>
      }
      footer={
        <Button
          title={t('common.save')}
          disabled={!formState.isValid}
          isBusy={formState.isSubmitting}
          onPress={handleSubmit(handleSave)}
        />
      }
    >
      <Card className="gap-3">
        <AppText variant="title" className="px-1">
          {formatDay(date, 'full')}
        </AppText>
        <ReflectionTextField control={control} autoFocus={isNew} />
        <PhotoInput
          label={t('reflection.photos')}
          photoIds={photoField.value}
          onChange={photoField.onChange}
        />
      </Card>
      {discardDialog}
    </Screen>
  );
};

export default ReflectionForm;
