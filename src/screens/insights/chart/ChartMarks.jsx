import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../../context/ThemeContext';
import { PLOT_HEIGHT } from './chartGeometry';

// Strokes at the edge of the plot extend into this margin.
const MARGIN = 4;
const BAR_OPACITY = 0.45;
const LINE_WIDTH = 2;
const DOT_SIZE = 7;

/** Draws the grid and the series. All bars are one path. */
const ChartMarks = ({ model, geometry, plotWidth }) => {
  const { colors, getAccent } = useTheme();
  const { color, tint } = getAccent(model.color);
  const width = plotWidth + 2 * MARGIN;
  const height = PLOT_HEIGHT + 2 * MARGIN;
  const strokeProps = { fill: 'none', stroke: color, strokeLinecap: 'round' };

  return (
    <Svg
      width={width}
      height={height}
      viewBox={`${-MARGIN} ${-MARGIN} ${width} ${height}`}
      style={{ position: 'absolute', left: -MARGIN, top: -MARGIN }}
    >
      <Path
        d={`M0,0H${plotWidth}M0,${PLOT_HEIGHT}H${plotWidth}`}
        stroke={colors.outline}
      />
      {model.chartType === 'bar' ? (
        <Path d={geometry.barsPath} fill={color} fillOpacity={BAR_OPACITY} />
      ) : (
        <>
          <Path d={geometry.areaPath} fill={tint} />
          <Path
            d={geometry.linePath}
            strokeWidth={LINE_WIDTH}
            {...strokeProps}
          />
          <Path d={geometry.dotsPath} strokeWidth={DOT_SIZE} {...strokeProps} />
        </>
      )}
    </Svg>
  );
};

export default ChartMarks;
