/** Overlays on the illustrated scenes: expeditions, the time machine and the rabbit hole. */
export const SCENERY_COLORS = {
  depthShade: ['rgba(4, 6, 20, 0)', 'rgba(4, 6, 20, 0.38)'],
  horizonGlow: ['rgba(255, 170, 120, 0)', 'rgba(255, 170, 120, 0.2)', 'rgba(255, 205, 140, 0.95)'],
  guideLine: 'rgba(255, 255, 255, 0.35)',
  ruler: '#191428',
  soil: '#3B2418',
  tunnel: '#1B0F0B',
  tunnelEdge: '#7A4E2D',
  litChamber: '#5A2F10',
  chamberGlow: '0 0 36px rgba(251, 146, 60, 0.6)',
} as const;
