import { FlashList } from '@shopify/flash-list';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import QueryContent from '../../../components/QueryContent';
import { useSearchRecordsInfiniteQuery } from '../../../store/historyApi';
import { useSearchScrollProps } from '../hooks/useSearchScrollProps';
import EntryResult from './EntryResult';
import ReflectionResult from './ReflectionResult';
import SearchMessage from './SearchMessage';

const SKELETON_HEIGHTS = [72, 72, 72, 72];
const RESULT_COMPONENTS = { entry: EntryResult, reflection: ReflectionResult };

const SearchResults = ({ term }) => {
  const { t } = useTranslation();
  const scrollProps = useSearchScrollProps();
  const query = useSearchRecordsInfiniteQuery(term);

  const handleEndReached = () => {
    if (query.hasNextPage) {
      query.fetchNextPage();
    }
  };

  // The pages of the previous term stay on screen until the new ones arrive.
  const renderPages = ({ pages }) => {
    const [{ term: loadedTerm, catalog, readAt, results }] = pages;
    if (results.length === 0) {
      return (
        <SearchMessage
          title={t('search.noResultsTitle')}
          message={t('search.noResultsMessage')}
        />
      );
    }

    const renderResult = ({ item: { type, record } }) => {
      const Result = RESULT_COMPONENTS[type];
      return (
        <Result
          record={record}
          term={loadedTerm}
          catalog={catalog}
          now={readAt}
        />
      );
    };

    return (
      <FlashList
        key={loadedTerm}
        data={pages.flatMap(page => page.results)}
        keyExtractor={result => result.record.id}
        getItemType={result => result.type}
        renderItem={renderResult}
        onEndReached={handleEndReached}
        {...scrollProps}
      />
    );
  };

  return (
    <QueryContent queries={[query]} skeletonHeights={SKELETON_HEIGHTS}>
      {renderPages}
    </QueryContent>
  );
};

export default memo(SearchResults);
