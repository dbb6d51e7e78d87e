import { useMemo } from 'react';
import { useDevice, useFormatters } from '../../../context/DeviceContext';
import ChartBody from './ChartBody';
import { useChartCursor } from './ChartCursorContext';
import ChartFrame from './ChartFrame';
import { createChartModel } from './createChartModel';
import CursorSlider from './CursorSlider';
import CursorValue from './CursorValue';

/**
 * A chart inside a ChartCursorProvider. `series` is in `metric.unit`, has an item
 * for each bucket of the provider's range, and has at least one value.
 * `sourceName` starts the caption, and `children` follow the plot.
 */
const ChartCard = ({ metric, series, sourceName, children }) => {
  const device = useDevice();
  const { formatNumber } = useFormatters();
  const { isHourly } = useChartCursor().timeAxis;
  const model = useMemo(
    () =>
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
      caption={model.caption}
      value={<CursorValue model={model} />}
    >
      <CursorSlider model={model}>
        <ChartBody model={model} />
      </CursorSlider>
      {children}
    </ChartFrame>
  );
};

export default ChartCard;
