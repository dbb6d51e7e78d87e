import { faCircleXmark } from '@fortawesome/free-solid-svg-icons/faCircleXmark';
import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import DetailHeader from '../../components/DetailHeader';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import TextField from '../../components/TextField';
import { useTheme } from '../../context/ThemeContext';
import { getSearchTerm } from '../../domain/searchMatch';
import SearchMessage from './components/SearchMessage';
import SearchResults from './components/SearchResults';

const SearchScreen = () => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [input, setInput] = useState('');
  const term = useDeferredValue(getSearchTerm(input));

  return (
    <Screen
      isScrollable={false}
      header={<DetailHeader title={t('common.search')} />}
    >
      <View className="flex-1 gap-3 px-4 pt-1">
        <TextField
          autoFocus
          isLabelHidden
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          label={t('search.inputLabel')}
          placeholder={t('search.placeholder')}
          value={input}
          leading={
            <Icon icon={faMagnifyingGlass} color={colors.foregroundMuted} />
          }
          trailing={
            input !== '' && (
              <IconButton
                icon={faCircleXmark}
                iconColor={colors.foregroundMuted}
                variant="plain"
                label={t('search.clear')}
                className="-mr-3"
                onPress={() => setInput('')}
              />
            )
          }
          onChangeText={setInput}
        />
        {term === '' ? (
          <SearchMessage
            title={t('search.promptTitle')}
            message={t('search.promptMessage')}
          />
        ) : (
          <SearchResults term={term} />
        )}
      </View>
    </Screen>
  );
};

export default SearchScreen;
