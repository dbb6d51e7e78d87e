import { scaleLinear } from 'd3-scale';
import { area } from 'd3-shape';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import AppText from '../../../components/AppText';
import { MINUTES_PER_DAY } from '../../../domain/durations';

const PLOT_HEIGHT = 96;
const DOT_RADIUS = 4;
const AREA_OPACITY = 0.14;

/**
 * Draws each of `seriesList` over a 24-hour axis. A line has an area under it if
 * `isFilled`, and otherwise ends in a dot.
 *
 * @param {{ getPoints: (series: object) => Array<{ minute: number, value: number }> }} props
 */
const OverlayPlot = ({
  seriesList,
  getPoints,
  maximumValue,
  curve,
  isFilled = false,
}) => {
  const { t } = useTranslation();
  const [plotWidth, setPlotWidth] = useState(0);
  const isEmpty = seriesList.every(series => series.total === 0);
  // The SVG exceeds the plot by DOT_RADIUS on each side, so that no dot is clipped.
  const getX = scaleLinear(
    [0, MINUTES_PER_DAY],
    [DOT_RADIUS, DOT_RADIUS + plotWidth],
  );
  const getY = scaleLinear(
    [0, maximumValue],
    [DOT_RADIUS + PLOT_HEIGHT, DOT_RADIUS],
  );
  const getAreaPath = area()
    .x(point => getX(point.minute))
    .y0(getY(0))
    .y1(point => getY(point.value))
    .curve(curve);
  const getLinePath = getAreaPath.lineY1();

  const renderSeries = (series, sideIndex) => {
    const points = getPoints(series);
    const lastPoint = points.at(-1);
    const color = series.strokeProps.stroke;

    return (
      <G key={sideIndex}>
        <Path d={getLinePath(points)} {...series.strokeProps} />
        {isFilled ? (
          <Path
            d={getAreaPath(points)}
            fill={color}
            fillOpacity={AREA_OPACITY}
          />
        ) : (
          <Circle
            cx={getX(lastPoint.minute)}
            cy={getY(lastPoint.value)}
            r={DOT_RADIUS}
            fill={color}
          />
        )}
      </G>
    );
  };

  return (
    <View
      className="items-center justify-center"
      style={{ height: PLOT_HEIGHT }}
      onLayout={event => setPlotWidth(event.nativeEvent.layout.width)}
    >
      {isEmpty && <AppText tone="muted">{t('compare.emptyPlot')}</AppText>}
      {!isEmpty && plotWidth > 0 && (
        <Svg
          width={plotWidth + 2 * DOT_RADIUS}
          height={PLOT_HEIGHT + 2 * DOT_RADIUS}
          style={{ position: 'absolute', left: -DOT_RADIUS, top: -DOT_RADIUS }}
        >
          {/* The dashed line is on top, so both are visible where they coincide. */}
          {seriesList.map(renderSeries).reverse()}
        </Svg>
      )}
    </View>
  );
};

export default OverlayPlot;
