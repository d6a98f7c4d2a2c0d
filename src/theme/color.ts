import { colors } from './tokens';

/** The red, green and blue channels of `#RRGGBB`, from 0 to 255. */
export function getChannels(color: string): number[] {
  return [1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16));
}

function formatChannel(value: number): string {
  return Math.round(value).toString(16).padStart(2, '0');
}

export function withAlpha(color: string, alpha: number): string {
  return `${color}${formatChannel(alpha * 255)}`;
}

/** The opaque colour of `color` at `alpha` over `background`, so that nothing shows through. */
export function mixColor(color: string, alpha: number, background: string = colors.card): string {
  const backgroundChannels = getChannels(background);
  const channels = getChannels(color).map(
    (value, index) => value * alpha + (backgroundChannels[index] ?? 0) * (1 - alpha),
  );
  return `#${channels.map(formatChannel).join('')}`;
}

/** The fill of a tinted surface. A warm colour mixes over the neutral page, since navy turns it grey. */
export function getTintColor(color: string, alpha = 0.13): string {
  const [red = 0, , blue = 0] = getChannels(color);
  return mixColor(color, alpha, red > blue ? colors.pageBottom : colors.card);
}
