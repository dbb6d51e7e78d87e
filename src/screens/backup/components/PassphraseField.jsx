import { faEye } from '@fortawesome/free-solid-svg-icons/faEye';
import { faEyeSlash } from '@fortawesome/free-solid-svg-icons/faEyeSlash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import FormTextField from '../../../components/FormTextField';
import IconButton from '../../../components/IconButton';
import { useTheme } from '../../../context/ThemeContext';

/** A secret text field that the keyboard neither corrects nor capitalises. */
const PassphraseField = ({ label, ...fieldProps }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isVisible, setIsVisible] = useState(false);

  return (
    <FormTextField
      label={label}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      smartInsertDelete={false}
      trailing={
        <IconButton
          icon={isVisible ? faEyeSlash : faEye}
          iconColor={colors.foregroundMuted}
          label={t(isVisible ? 'backup.hideField' : 'backup.showField', {
            label,
          })}
          variant="plain"
          className="-mr-3"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
};

export default PassphraseField;
