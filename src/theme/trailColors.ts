/** The light trail is dark in both schemes. */
export const TRAIL_COLORS = {
  skyGradient: ['#0E0D1A', '#15111F', '#0E0D1A'],
  star: '#FFFFFF',
  litPath: '#FFE3BF',
  unlitPath: '#4A5068',
  doneGradient: ['#FDBA74', '#F97316'],
  doneGlyph: '#431407',
  availableNode: '#FFF7ED',
  availableGlyph: '#EA580C',
  lockedNode: '#232531',
  nodeShadow: '0 0 18px rgba(249, 115, 22, 0.55)',
  haloShadow: '0 0 110px 56px rgba(249, 115, 22, 0.26)',
  halo: 'rgba(249, 115, 22, 0.62)',
  panel: '#1E1B2B',
} as const;
