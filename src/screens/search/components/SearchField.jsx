import { faCircleXmark } from '@fortawesome/free-solid-svg-icons/faCircleXmark';
import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { memo, startTransition, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Icon from '../../../components/Icon';
import IconButton from '../../../components/IconButton';
import TextField from '../../../components/TextField';
import { useTheme } from '../../../context/ThemeContext';
import { getSearchTerm } from '../../../domain/searchMatch';

/** Calls `onChangeTerm` in a transition, so that results never delay typing. */
const SearchField = ({ onChangeTerm }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [input, setInput] = useState('');

  const handleChange = text => {
    setInput(text);
    startTransition(() => onChangeTerm(getSearchTerm(text)));
  };

  return (
    <TextField
      autoFocus
      isLabelHidden
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      label={t('search.inputLabel')}
      placeholder={t('search.placeholder')}
      value={input}
      leading={<Icon icon={faMagnifyingGlass} color={colors.foregroundMuted} />}
      trailing={
        input !== '' && (
          <IconButton
            icon={faCircleXmark}
            iconColor={colors.foregroundMuted}
            variant="plain"
            label={t('search.clear')}
            className="-mr-3"
            onPress={() => handleChange('')}
          />
        )
      }
      onChangeText={handleChange}
    />
  );
};

export default memo(SearchField);
