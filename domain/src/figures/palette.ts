export type ColorScheme = 'light' | 'dark';

type Shades = [strong: string, mid: string, soft: string];

const NEUTRALS: Record<string, Record<ColorScheme, string>> = {
  ink: { light: '#0F172A', dark: '#E5E7EB' },
  muted: { light: '#5B6678', dark: '#9CA3AF' },
  line: { light: '#DDE2E9', dark: '#3D4046' },
  surface: { light: '#F1F5F9', dark: '#2A2C30' },
  card: { light: '#FFFFFF', dark: '#1F1F1F' },
  white: { light: '#FFFFFF', dark: '#FFFFFF' },
  black: { light: '#000000', dark: '#000000' },
};

const HUES = {
  red: { light: ['#D02323', '#F2555A', '#FEE2E2'], dark: ['#FB8A8A', '#E5484D', '#4C2326'] },
  orange: { light: ['#C2410C', '#F98532', '#FFE9D2'], dark: ['#FB923C', '#EE7420', '#4B2C17'] },
  yellow: { light: ['#946200', '#FACC2E', '#FEF4C0'], dark: ['#FACC15', '#E5B617', '#443A14'] },
  green: { light: ['#157A3B', '#43BF6E', '#D9F7E2'], dark: ['#5AD98A', '#33A85E', '#1B3E2A'] },
  teal: { light: ['#0F766E', '#25BDB0', '#CFF5EF'], dark: ['#3DD6C3', '#17A598', '#153E3C'] },
  blue: { light: ['#2560E0', '#5598F7', '#DBEAFE'], dark: ['#77B0FB', '#4087EE', '#1E3556'] },
  purple: { light: ['#7636E3', '#A07DF7', '#EBE5FE'], dark: ['#B9A0FB', '#906AEE', '#362B59'] },
  pink: { light: ['#C21E69', '#F272B0', '#FCE3F0'], dark: ['#F78DC2', '#E2589E', '#4B2339'] },
  brown: { light: ['#85522A', '#B98552', '#F1E4D4'], dark: ['#D6AA7E', '#A37144', '#3E3125'] },
  grey: { light: ['#5B6678', '#9BA6B6', '#E5E9EF'], dark: ['#AAB1BC', '#737C8A', '#36393F'] },
} satisfies Record<string, Record<ColorScheme, Shades>>;

export type Hue = keyof typeof HUES;

function createPalette(scheme: ColorScheme): Map<string, string> {
  const palette = new Map(
    Object.entries(NEUTRALS).map(([token, colors]) => [token, colors[scheme]]),
  );
  for (const [hue, shades] of Object.entries(HUES)) {
    const [strong, mid, soft] = shades[scheme];
    palette.set(hue, strong).set(`${hue}-mid`, mid).set(`${hue}-soft`, soft);
  }
  return palette;
}

/** Hexadecimal colour by token. */
export const FIGURE_PALETTES: Record<ColorScheme, ReadonlyMap<string, string>> = {
  light: createPalette('light'),
  dark: createPalette('dark'),
};

export function isHue(color: string): color is Hue {
  return Object.hasOwn(HUES, color);
}

/** Returns the `shade` token of a hue, and any other `color` unchanged. */
export function getShade(color: string, shade: 'mid' | 'soft'): string {
  return isHue(color) ? `${color}-${shade}` : color;
}

/** The first alternative consumes CDATA sections, so that text which quotes markup is unchanged. */
const COLOR_ATTRIBUTE_PATTERN =
  /<!\[CDATA\[[^]*?\]\]>| (fill|stroke|stop-color|color)="([a-z-]+)"/g;

export function applyFigurePalette(svg: string, scheme: ColorScheme): string {
  return svg.replace(COLOR_ATTRIBUTE_PATTERN, (match, name: string, token: string) => {
    const color = FIGURE_PALETTES[scheme].get(token);
    return color ? ` ${name}="${color}"` : match;
  });
}
