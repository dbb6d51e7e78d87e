import { memo, useMemo } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Skeleton from '../../../components/Skeleton';
import { useDevice, useFormatters } from '../../../context/DeviceContext';
import i18n from '../../../localization/i18n';
import ChartBody from './ChartBody';
import { useChartCursor } from './ChartCursorContext';
import ChartFrame from './ChartFrame';
import { createChartModel } from './createChartModel';
import CursorSlider from './CursorSlider';
import CursorValue from './CursorValue';
import { useCursorGesture } from './useCursorGesture';

const SKELETON_HEIGHTS = [84];

/**
 * A chart inside a ChartCursorProvider. `series` is undefined while it loads.
 * Otherwise it is in `metric.unit`, has an item for each bucket of the provider's
 * range, and has at least one value. `sourceName` starts the caption, and
 * `children` follow the plot.
 */
const ChartCard = ({ metric, series, sourceName, children }) => {
  const device = useDevice();
  const { formatNumber } = useFormatters();
  const { isHourly } = useChartCursor().timeAxis;
  const gesture = useCursorGesture(metric.id);
  const model = useMemo(
    () =>
      series &&
      createChartModel(
        { metric, series, sourceName, isHourly },
        device,
        formatNumber,
      ),
    [metric, series, sourceName, isHourly, device, formatNumber],
  );

  return (
    <ChartFrame
      metric={metric}
      caption={model?.caption ?? sourceName ?? i18n.t('common.loading')}
      value={model && <CursorValue model={model} />}
    >
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} className="pt-3">
          {model ? (
            <CursorSlider model={model}>
              <ChartBody model={model} />
            </CursorSlider>
          ) : (
            <Skeleton heights={SKELETON_HEIGHTS} />
          )}
        </View>
      </GestureDetector>
      {children}
    </ChartFrame>
  );
};

export default memo(ChartCard);
