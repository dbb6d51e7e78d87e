import { memo, useLayoutEffect, useRef } from 'react';
import RecyclingList from '../../../components/RecyclingList';
import { useSearchScrollProps } from '../hooks/useSearchScrollProps';
import EntryResult from './EntryResult';
import ReflectionResult from './ReflectionResult';

const RESULT_COMPONENTS = { entry: EntryResult, reflection: ReflectionResult };
const getResultKey = result => result.record.id;
const getResultType = result => result.type;

/** Stays mounted when the term changes, so that it recycles its rows. */
const ResultList = ({ pages, onEndReached }) => {
  const [{ term, catalog, readAt }] = pages;
  const scrollProps = useSearchScrollProps();
  const listRef = useRef(null);

  useLayoutEffect(() => {
    listRef.current.scrollToTop({ animated: false });
  }, [term]);

  const renderResult = ({ item: { type, record } }) => {
    const Result = RESULT_COMPONENTS[type];
    return (
      <Result record={record} term={term} catalog={catalog} now={readAt} />
    );
  };

  return (
    <RecyclingList
      ref={listRef}
      data={pages.flatMap(page => page.results)}
      keyExtractor={getResultKey}
      getItemType={getResultType}
      renderItem={renderResult}
      onEndReached={onEndReached}
      {...scrollProps}
    />
  );
};

export default memo(ResultList);
