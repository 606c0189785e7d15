import type { SliderValues } from '@tawny/domain/figures';
import { type FormulaFamily, sampleFamily } from '@tawny/domain/patterns';

export const ART_VIEW_BOX = '-500 -500 1000 1000';

const MAX_COORDINATE = 460;
const COLOR_BAND_COUNT = 36;

interface ArtPath {
  pathData: string;
  color: string;
}

/** Scales the family's points to the view box and splits them into bands of one hue each. */
export function createArtPaths(
  { points, style, hues: [firstHue, lastHue] }: FormulaFamily,
  values: SliderValues,
): ArtPath[] {
  const samples = sampleFamily(points, values).filter(({ x, y }) => Number.isFinite(x + y));
  const extent = samples.reduce(
    (max, { x, y }) => Math.max(max, Math.abs(x), Math.abs(y)),
    Number.EPSILON,
  );
  const scale = MAX_COORDINATE / extent;
  const coordinates = samples.map(
    ({ x, y }) => `${(x * scale).toFixed(1)} ${(-y * scale).toFixed(1)}`,
  );
  // An even length keeps both ends of a chord in one band.
  const bandLength = 2 * Math.ceil(samples.length / COLOR_BAND_COUNT / 2);
  const paths: ArtPath[] = [];
  for (let start = 0; start < coordinates.length; start += bandLength) {
    const band = coordinates.slice(start, start + bandLength + Number(style === 'curve'));
    const commands = band.map((point, index) => {
      const startsLine = style === 'chords' ? index % 2 === 0 : index === 0;
      const command = startsLine ? 'M' : 'L';
      return style === 'dots' ? `M${point}h.1` : command + point;
    });
    const hue = firstHue + ((lastHue - firstHue) * start) / coordinates.length;
    paths.push({ pathData: commands.join(''), color: `hsl(${Math.round(hue) % 360}, 95%, 66%)` });
  }
  return paths;
}
