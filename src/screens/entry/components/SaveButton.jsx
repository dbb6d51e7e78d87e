import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';

/** Subscribes to validity itself, so that validation does not re-render the form. */
const SaveButton = ({ control, disabled = false, ...buttonProps }) => {
  const { t } = useTranslation();
  const { isValid, isSubmitting } = useFormState({ control });

  return (
    <Button
      title={t('common.save')}
      disabled={disabled || !isValid}
      isBusy={isSubmitting}
      {...buttonProps}
    />
  );
};

export default SaveButton;
