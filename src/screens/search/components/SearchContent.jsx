import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import SearchField from './SearchField';
import SearchMessage from './SearchMessage';
import SearchResults from './SearchResults';

const SearchContent = () => {
  const { t } = useTranslation();
  const [term, setTerm] = useState('');

  return (
    <>
      <SearchField onChangeTerm={setTerm} />
      {term === '' ? (
        <SearchMessage
          title={t('search.promptTitle')}
          message={t('search.promptMessage')}
        />
      ) : (
        <SearchResults term={term} />
      )}
    </>
  );
};

export default SearchContent;
