import { describe, expect, it } from 'vitest';

import { applyFigurePalette, FIGURE_PALETTES, isHue } from './palette';

function calculateLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((byte) => {
    const channel = parseInt(byte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(['light', 'dark'])('the %s palette', (scheme) => {
  const palette = FIGURE_PALETTES[scheme];
  const textPairs = [...palette.keys()].filter(isHue).flatMap((hue) => [
    [hue, 'card'],
    ['ink', `${hue}-soft`],
    ['black', `${hue}-mid`],
  ]);

  it.each([...textPairs, ['muted', 'surface']])(
    'gives %s on %s a contrast of 4.5',
    (text, background) => {
      const luminances = [text, background].map(
        (token) => calculateLuminance(palette.get(token)) + 0.05,
      );

      expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(4.5);
    },
  );
});

describe('applyFigurePalette', () => {
  it('replaces tokens with the colours of the scheme', () => {
    expect(applyFigurePalette('<g fill="card" stroke="ink"/>', 'dark')).toBe(
      '<g fill="#1F1F1F" stroke="#E5E7EB"/>',
    );
  });

  it.each([
    '<g fill="none" stroke="#FF0000" id="red"/>',
    '<text><![CDATA[<g fill="red">]]></text>',
  ])('leaves %s unchanged', (svg) => {
    expect(applyFigurePalette(svg, 'light')).toBe(svg);
  });
});
