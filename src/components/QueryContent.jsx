import ErrorState from './ErrorState';
import Skeleton from './Skeleton';

/**
 * Renders the error or loading state of RTK Query results, or else calls
 * `children` with the `data` of each of `queries`.
 */
const QueryContent = ({ queries, skeletonHeights, children }) => {
  const failedQueries = queries.filter(query => query.isError);

  if (failedQueries.length > 0) {
    return (
      <ErrorState
        onRetry={() => failedQueries.forEach(query => query.refetch())}
      />
    );
  }
  if (queries.some(query => query.data === undefined)) {
    return <Skeleton heights={skeletonHeights} />;
  }
  return children(...queries.map(query => query.data));
};

export default QueryContent;
