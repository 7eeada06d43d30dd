const parseChannels = (color) =>
  [1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16));

/** Interpolates two #RRGGBB colours. A `ratio` of 0 gives `color`, and 1 gives `targetColor`. */
export function mixColors(color, targetColor, ratio) {
  const targetChannels = parseChannels(targetColor);
  const hexChannels = parseChannels(color).map((channel, index) =>
    Math.round(channel + (targetChannels[index] - channel) * ratio)
      .toString(16)
      .padStart(2, '0'),
  );
  return `#${hexChannels.join('')}`;
}

export const darkenColor = (color, ratio = 0.16) => mixColors(color, '#2A1B2E', ratio);

export const lightenColor = (color, ratio = 0.6) => mixColors(color, '#FFF9EE', ratio);

export function isBrightColor(color) {
  const [red, green, blue] = parseChannels(color);
  return 0.299 * red + 0.587 * green + 0.114 * blue > 150;
}
