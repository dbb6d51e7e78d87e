import {
  ACCENT_COLORS,
  ELEVATIONS,
  THEME_COLORS,
  TINT_OPACITY,
} from '../constants/theme';
import { mixColors } from './mixColors';

// Consecutive shades alternate between the two bases, so that neighbouring
// activities of one group differ the most.
const ACTIVITY_SHADES = [
  { base: 'surface', opacity: 1 },
  { base: 'surface', opacity: 0.62 },
  { base: 'foreground', opacity: 0.6 },
  { base: 'surface', opacity: 0.42 },
  { base: 'foreground', opacity: 0.8 },
  { base: 'surface', opacity: 0.8 },
];

/**
 * @typedef {object} Accent
 * @property {string} color Solid colour for icons, bars and filled controls.
 * @property {string} tint Opaque background that `color` is legible on.
 * @property {string[]} shades
 */

/** @param {'light' | 'dark'} colorScheme */
export const createTheme = colorScheme => {
  const colors = THEME_COLORS[colorScheme];

  const createAccent = color => ({
    color,
    tint: mixColors(color, colors.surface, TINT_OPACITY[colorScheme]),
    shades: ACTIVITY_SHADES.map(({ base, opacity }) =>
      mixColors(color, colors[base], opacity),
    ),
  });

  const accents = {
    primary: createAccent(colors.primary),
    error: createAccent(colors.error),
  };
  for (const [name, variants] of Object.entries(ACCENT_COLORS)) {
    accents[name] = createAccent(variants[colorScheme]);
    accents[variants.light] = accents[name];
  }

  /**
   * @param {string} color 'primary', 'error', a key of ACCENT_COLORS or a
   *   group's hex colour. A hex colour outside the palette has no dark variant.
   * @returns {Accent}
   */
  const getAccent = color => accents[color] ?? createAccent(color);

  const getActivityColor = (group, activity) => {
    const { shades } = getAccent(group.color);
    return shades[activity.sortOrder % shades.length];
  };

  return {
    colorScheme,
    colors,
    elevations: ELEVATIONS[colorScheme],
    getAccent,
    getActivityColor,
  };
};
