import type { TabRoutes } from './types';
import type { GlyphName } from '../components/Glyph';

export interface TabItem {
  name: keyof TabRoutes;
  glyph: GlyphName;
  selectedGlyph: GlyphName;
}

/** The destinations of the tab bar and the sidebar, in order. */
export const TAB_ITEMS: TabItem[] = [
  { name: 'Home', glyph: 'home-outline', selectedGlyph: 'home' },
  { name: 'Learn', glyph: 'school-outline', selectedGlyph: 'school' },
  { name: 'Hub', glyph: 'albums-outline', selectedGlyph: 'albums' },
  { name: 'Worlds', glyph: 'planet-outline', selectedGlyph: 'planet' },
  { name: 'Profile', glyph: 'person-circle-outline', selectedGlyph: 'person-circle' },
];
