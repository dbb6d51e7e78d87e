import { useCallback, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { SCREEN_GUTTER } from '../../../constants/layout';
import { useTheme } from '../../../context/ThemeContext';
import { VALUE_AXIS_WIDTH } from './chartGeometry';

const CARD_PADDING = 16;

/**
 * Returns the width that all plots have. Its initial value is exact for a card
 * that spans the window, so that measuring it does not draw each chart again.
 */
export const usePlotWidth = () => {
  const { width: windowWidth } = useWindowDimensions();
  const { borderWidth = 0 } = useTheme().elevations.card;
  const cardInset = SCREEN_GUTTER + borderWidth + CARD_PADDING;
  const [plotWidth, setPlotWidth] = useState(
    Math.round(windowWidth - 2 * cardInset - VALUE_AXIS_WIDTH),
  );

  const reportPlotWidth = useCallback(width => {
    // A hidden plot can have no width.
    if (width > 0) {
      setPlotWidth(Math.round(width));
    }
  }, []);

  return { plotWidth, reportPlotWidth };
};
