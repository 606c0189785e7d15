/** Worlds and their covers are dark in both schemes. */
export const WORLD_COLORS = {
  stage: '#060913',
  panel: '#10131F',
  detailCard: '#1C2030',
  badge: 'rgba(6, 9, 19, 0.72)',
  nightFilter: '#FF3018',
  orbit: 'rgba(252, 217, 168, 0.32)',
  onCover: '#FFFFFF',
  coverAccent: '#FDBA74',
  headerScrim: ['rgba(6, 9, 19, 0.85)', 'rgba(6, 9, 19, 0.62)', 'rgba(6, 9, 19, 0)'],
  bannerFade: ['#10131F', 'rgba(16, 19, 31, 0)'],
  coverScrim: ['rgba(6, 9, 19, 0)', 'rgba(6, 9, 19, 0.7)', 'rgba(6, 9, 19, 0.9)'],
} as const;
