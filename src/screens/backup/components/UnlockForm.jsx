import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import Button from '../../../components/Button';
import ListCard from '../../../components/ListCard';
import i18n from '../../../localization/i18n';
import BackupFileRow from './BackupFileRow';
import PassphraseField from './PassphraseField';

const formSchema = z.object({
  passphrase: z
    .string()
    .min(1, { error: () => i18n.t('backup.import.passphraseMissing') }),
});

/** `isPassphraseWrong` describes `initialPassphrase`, until the user edits it. */
const UnlockForm = ({
  file,
  initialPassphrase,
  isPassphraseWrong,
  onSubmit,
  onPickFile,
}) => {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { passphrase: initialPassphrase },
  });
  const isEdited =
    useWatch({ control, name: 'passphrase' }) !== initialPassphrase;
  const handleUnlock = handleSubmit(({ passphrase }) => onSubmit(passphrase));

  return (
    <>
      <ListCard>
        <BackupFileRow name={file.name} byteCount={file.byteCount} />
        <PassphraseField
          autoFocus
          control={control}
          name="passphrase"
          label={t('backup.passphrase')}
          hint={t('backup.import.passphraseHint')}
          error={
            isPassphraseWrong && !isEdited
              ? t('errors.BAD_PASSPHRASE')
              : formState.errors.passphrase?.message
          }
          returnKeyType="go"
          className="py-3.5"
          onSubmitEditing={handleUnlock}
        />
      </ListCard>
      <Button
        title={t('backup.import.unlock')}
        className="mt-auto"
        onPress={handleUnlock}
      />
      <Button
        title={t('backup.import.pickAnotherFile')}
        variant="secondary"
        onPress={onPickFile}
      />
    </>
  );
};

export default UnlockForm;
