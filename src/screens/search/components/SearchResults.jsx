import { useTranslation } from 'react-i18next';
import QueryContent from '../../../components/QueryContent';
import { useSearchRecordsInfiniteQuery } from '../../../store/historyApi';
import ResultList from './ResultList';
import SearchMessage from './SearchMessage';

const SKELETON_HEIGHTS = [72, 72, 72, 72];

/** The pages of the previous `term` stay on screen until the new ones arrive. */
const SearchResults = ({ term }) => {
  const { t } = useTranslation();
  const query = useSearchRecordsInfiniteQuery(term);

  return (
    <QueryContent queries={[query]} skeletonHeights={SKELETON_HEIGHTS}>
      {({ pages }) =>
        pages[0].results.length > 0 ? (
          <ResultList
            pages={pages}
            onEndReached={query.hasNextPage ? query.fetchNextPage : undefined}
          />
        ) : (
          <SearchMessage
            title={t('search.noResultsTitle')}
            message={t('search.noResultsMessage')}
          />
        )
      }
    </QueryContent>
  );
};

export default SearchResults;
