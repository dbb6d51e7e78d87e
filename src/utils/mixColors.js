const HEX_RADIX = 16;

/** Returns the red, green and blue channels of a `#RRGGBB` colour. */
export const parseColorChannels = hexColor =>
  hexColor.match(/\w\w/g).map(pair => parseInt(pair, HEX_RADIX));

/** Returns the opaque result of `foreground` at `opacity` over `background`. */
export const mixColors = (foreground, background, opacity) => {
  const backgroundChannels = parseColorChannels(background);
  const pairs = parseColorChannels(foreground).map((channel, index) => {
    const mixed = channel * opacity + backgroundChannels[index] * (1 - opacity);
    return Math.round(mixed).toString(HEX_RADIX).padStart(2, '0');
  });
  return `#${pairs.join('')}`;
};
