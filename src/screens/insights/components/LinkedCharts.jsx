import QueryContent from '../../../components/QueryContent';
import Screen from '../../../components/Screen';
import { MINUTE_MS, SECOND_MS } from '../../../domain/durations';
import { useFocusedQuery } from '../../../hooks/useFocusedQuery';
import { useGetDatabaseSeriesQuery } from '../../../store/insightsApi';
import { ChartCursorProvider } from '../chart/ChartCursorContext';
import { useChartRange } from '../hooks/useChartRange';
import ChartList from './ChartList';
import InsightsHeader from './InsightsHeader';
import RangeControls from './RangeControls';

const SKELETON_HEIGHTS = [166, 166, 166];

// Open timers count up to now, as they do in History.
const LATEST_RANGE_OPTIONS = {
  pollingInterval: MINUTE_MS,
  refetchOnMountOrArgChange: MINUTE_MS / SECOND_MS,
};

/** The Insights screen of a Pro user. */
const LinkedCharts = () => {
  const chartRange = useChartRange();
  const { range, isLatest } = chartRange;
  const query = useFocusedQuery(
    useGetDatabaseSeriesQuery,
    range,
    isLatest ? LATEST_RANGE_OPTIONS : {},
  );
  const showsList = query.data !== undefined && !query.isError;
  // The charts stay mounted on their previous range until the new series arrive.
  const plottedRange = showsList ? query.data.range : range;

  return (
    <ChartCursorProvider range={plottedRange}>
      <Screen
        hasTabBar
        isScrollable={!showsList}
        header={
          <>
            <InsightsHeader range={plottedRange} />
            <RangeControls {...chartRange} />
          </>
        }
      >
        <QueryContent queries={[query]} skeletonHeights={SKELETON_HEIGHTS}>
          {chartData => <ChartList {...chartData} />}
        </QueryContent>
      </Screen>
    </ChartCursorProvider>
  );
};

export default LinkedCharts;
