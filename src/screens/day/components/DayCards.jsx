import { useWindowDimensions } from 'react-native';
import Skeleton from '../../../components/Skeleton';
import { getInitialScrollOffset } from '../../../domain/timelineLayout';
import { useIsFirstFrame } from '../../../hooks/useIsFirstFrame';
import ActivityTotalsCard from './ActivityTotalsCard';
import ReflectionsCard from './ReflectionsCard';
import TimelineCard from './TimelineCard';

// Without this space, a scroll to the last hours would stop at the timeline's end.
const SKELETON_HEIGHTS = [100, 116];
// The screen's header and the overview card cover at least this much of the window.
const MIN_HEADER_HEIGHT = 150;

/**
 * The cards of a day that has records. The first render has only what lies at the
 * initial scroll offset, and an interruptible render adds the rest.
 */
const DayCards = ({ dayModel, layout, reflections, scrollOffset }) => {
  const viewportHeight = useWindowDimensions().height - MIN_HEADER_HEIGHT;
  const isFirstFrame = useIsFirstFrame();
  const viewportTop = getInitialScrollOffset(layout, viewportHeight);

  const shouldRender = ({ top, height = 0 }) =>
    !isFirstFrame ||
    (top + height >= viewportTop && top < viewportTop + viewportHeight);

  return (
    <>
      <TimelineCard
        dayModel={dayModel}
        layout={layout}
        scrollOffset={scrollOffset}
        shouldRender={shouldRender}
      />
      {isFirstFrame ? (
        <Skeleton heights={SKELETON_HEIGHTS} />
      ) : (
        <>
          <ReflectionsCard date={dayModel.day.date} reflections={reflections} />
          <ActivityTotalsCard dayModel={dayModel} />
        </>
      )}
    </>
  );
};

export default DayCards;
