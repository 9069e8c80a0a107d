import { colors } from './index';

/** The lightest that a line may be and still reach 3:1 on white. */
const MAX_LUMINANCE = 0.3;

function luminance(channels: number[]): number {
  const [red, green, blue] = channels.map((channel) => {
    const level = channel / 255;
    return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** A drawing's colour as the light canvas shows it. CAD colours are made for a black screen. */
export function inkFor(color: string): string {
  let channels = [1, 3, 5].map((start) => parseInt(color.slice(start, start + 2), 16));
  if (Math.min(...channels) >= 0xf0) return colors.ink.strong;
  while (luminance(channels) > MAX_LUMINANCE) {
    channels = channels.map((channel) => Math.floor(channel * 0.96));
  }
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}
