import { memo, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';
import { CARD_GAP, SCREEN_GUTTER } from '../../../constants/layout';
import { getInitialScrollOffset } from '../../../domain/timelineLayout';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { useDayModel } from '../hooks/useDayModel';
import { useTimelineLayout } from '../hooks/useTimelineLayout';
import DayCards from './DayCards';
import DayOverviewCard from './DayOverviewCard';
import EmptyDayCard from './EmptyDayCard';
import ReflectionsCard from './ReflectionsCard';
import ViewportIndicator from './ViewportIndicator';

// The content scrolls behind the rounded corners of the overview card.
const OVERVIEW_OVERLAP = 24;

const DayContent = ({ dayRecords }) => {
  const bottomInset = useBottomInset();
  const { width: windowWidth } = useWindowDimensions();
  const [viewportWidth, setViewportWidth] = useState(windowWidth);
  const viewportHeight = useSharedValue(0);
  const scrollOffset = useSharedValue(0);
  const scrollViewRef = useRef(null);
  const scrolledDateRef = useRef(null);

  const dayModel = useDayModel(dayRecords);
  const layout = useTimelineLayout(dayModel, viewportWidth - 2 * SCREEN_GUTTER);
  const { date } = dayModel.day;
  const hasRecords = dayModel.slices.length + dayModel.focusSlices.length > 0;

  const handleScroll = useAnimatedScrollHandler(event => {
    scrollOffset.set(event.contentOffset.y);
  });

  const handleLayout = ({ nativeEvent }) => {
    const height = nativeEvent.layout.height - OVERVIEW_OVERLAP - CARD_GAP;
    setViewportWidth(nativeEvent.layout.width);
    viewportHeight.set(height);

    if (scrolledDateRef.current !== date) {
      scrolledDateRef.current = date;
      const y = hasRecords ? getInitialScrollOffset(layout, height) : 0;
      scrollOffset.set(y);
      scrollViewRef.current.scrollTo({ y, animated: false });
    }
  };

  return (
    <>
      <DayOverviewCard dayModel={dayModel}>
        {hasRecords && (
          <ViewportIndicator
            ticks={layout.ticks}
            scrollOffset={scrollOffset}
            viewportHeight={viewportHeight}
          />
        )}
      </DayOverviewCard>
      <Animated.ScrollView
        key={date}
        ref={scrollViewRef}
        showsVerticalScrollIndicator={false}
        style={{
          marginTop: -OVERVIEW_OVERLAP,
          marginHorizontal: -SCREEN_GUTTER,
        }}
        contentContainerStyle={{
          gap: CARD_GAP,
          paddingTop: OVERVIEW_OVERLAP + CARD_GAP,
          paddingHorizontal: SCREEN_GUTTER,
          paddingBottom: bottomInset,
        }}
        onLayout={handleLayout}
        onScroll={handleScroll}
      >
        {hasRecords ? (
          <DayCards
            dayModel={dayModel}
            layout={layout}
            reflections={dayRecords.reflections}
            scrollOffset={scrollOffset}
          />
        ) : (
          <>
            <EmptyDayCard date={date} />
            <ReflectionsCard date={date} reflections={dayRecords.reflections} />
          </>
        )}
      </Animated.ScrollView>
    </>
  );
};

export default memo(DayContent);
