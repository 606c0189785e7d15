import type { OwlItemId } from '@tawny/domain/companion';

import { traceCircle, traceHeart, traceSparkle, traceStar } from '../paths';

export interface Plumage {
  body: string;
  wing: string;
  belly: string;
  face: string;
  /** Repeated on the forehead and the wings. */
  marking?: { tracePath: typeof traceCircle; radius: number; color: string };
}

export const PLUMAGES: Record<OwlItemId<'plumage'>, Plumage> = {
  'plumage-tawny': { body: '#C2703A', wing: '#9A5227', belly: '#F3C893', face: '#FBE3C4' },
  'plumage-snowy': {
    body: '#D0DAE6',
    wing: '#AAB9CC',
    belly: '#F8FAFC',
    face: '#F1F5F9',
    marking: { tracePath: traceCircle, radius: 2, color: '#64748B' },
  },
  'plumage-ash': { body: '#8A919C', wing: '#626A77', belly: '#D3D7DD', face: '#E6E8EC' },
  'plumage-forest': { body: '#5C9E73', wing: '#3F7A55', belly: '#B3DCBB', face: '#DDF1DF' },
  'plumage-rose': {
    body: '#F08CA8',
    wing: '#D45F84',
    belly: '#FDD5DF',
    face: '#FFE6EC',
    marking: { tracePath: traceHeart, radius: 3.4, color: '#FFE6EC' },
  },
  'plumage-barn': {
    body: '#DDB27C',
    wing: '#A98A66',
    belly: '#FFF7EA',
    face: '#FCF1E0',
    marking: { tracePath: traceCircle, radius: 2, color: '#FFFFFF' },
  },
  'plumage-twilight': { body: '#7069BE', wing: '#524B9E', belly: '#BDB7EE', face: '#E4E1FA' },
  'plumage-kingfisher': {
    body: '#14A3C7',
    wing: '#0E7490',
    belly: '#FDA65A',
    face: '#FFEBD2',
    marking: { tracePath: traceCircle, radius: 2.2, color: '#8DEBF9' },
  },
  'plumage-midnight': {
    body: '#425B99',
    wing: '#30437A',
    belly: '#7189C4',
    face: '#C9D6F2',
    marking: { tracePath: traceStar, radius: 4, color: '#FDE68A' },
  },
  'plumage-golden': {
    body: '#F5BE2E',
    wing: '#D4930D',
    belly: '#FDE9A0',
    face: '#FEF4CD',
    marking: { tracePath: traceSparkle, radius: 4.8, color: '#FFFFFF' },
  },
};
