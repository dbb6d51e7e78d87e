import { faKey } from '@fortawesome/free-solid-svg-icons/faKey';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Notice from '../../../components/Notice';
import {
  getPassphraseError,
  MIN_PASSPHRASE_LENGTH,
} from '../../../domain/passphrase';
import { getErrorMessage } from '../../../localization/getErrorMessage';
import i18n from '../../../localization/i18n';
import BackupError from './BackupError';
import PassphraseField from './PassphraseField';

const formSchema = z
  .object({
    passphrase: z.string().refine(text => getPassphraseError(text) === null, {
      error: ({ input }) => getErrorMessage(getPassphraseError(input)),
    }),
    confirmation: z.string(),
  })
  .refine(({ passphrase, confirmation }) => passphrase === confirmation, {
    path: ['confirmation'],
    error: () => i18n.t('backup.export.mismatch'),
  });

/** `initialPassphrase` refills the form after a failed or cancelled export. */
const ExportForm = ({ initialPassphrase, error, onSubmit }) => {
  const { t } = useTranslation();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      passphrase: initialPassphrase,
      confirmation: initialPassphrase,
    },
  });
  const handleExport = handleSubmit(({ passphrase }) => onSubmit(passphrase));

  return (
    <>
      {error && <BackupError title={t('backup.export.failed')} error={error} />}
      <Card className="gap-4">
        <View className="gap-1 px-1">
          <AppText role="heading" variant="title">
            {t('backup.export.heading')}
          </AppText>
          <AppText tone="secondary">{t('backup.export.message')}</AppText>
        </View>
        <PassphraseField
          control={control}
          name="passphrase"
          label={t('backup.passphrase')}
          hint={t('backup.export.hint', { min: MIN_PASSPHRASE_LENGTH })}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('confirmation')}
        />
        <PassphraseField
          control={control}
          name="confirmation"
          label={t('backup.export.confirmation')}
          onSubmitEditing={handleExport}
        />
      </Card>
      <Notice
        icon={faKey}
        title={t('backup.export.warningTitle')}
        message={t('backup.export.warning')}
      />
      <Button
        title={t('backup.export.action')}
        className="mt-auto"
        onPress={handleExport}
      />
    </>
  );
};

export default ExportForm;
