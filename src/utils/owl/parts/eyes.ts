import type { OwlItemId } from '@tawny/domain/companion';

import { fillPath, type Shape, strokePath } from '../layers';
import { traceCircle, traceEllipse, traceHeart, traceSparkle, traceStar } from '../paths';
import { PUPIL_COLOR } from './face';

interface Eyes {
  /** One iris, centred on the origin. */
  iris: Shape[];
  /** For both eyes, in face coordinates. */
  lashes?: Shape[];
}

const HIGHLIGHTS = fillPath(traceCircle(4, -5, 4) + traceCircle(-4, 4, 1.8), '#FFFFFF');

function createDisc(radius: number, color: string): Shape {
  return fillPath(traceCircle(0, 0, radius), color);
}

function createIris(color: string, pupilRadius: number): Shape[] {
  return [createDisc(14, color), createDisc(pupilRadius, PUPIL_COLOR), HIGHLIGHTS];
}

export const EYES: Record<OwlItemId<'eyes'>, Eyes> = {
  'eyes-amber': { iris: createIris('#F59E0B', 10.5) },
  'eyes-button': {
    iris: [createDisc(9, PUPIL_COLOR), fillPath(traceCircle(3, -3.5, 2.8), '#FFFFFF')],
  },
  'eyes-sky': { iris: createIris('#38BDF8', 9) },
  'eyes-emerald': {
    iris: [
      createDisc(14.5, '#047857'),
      createDisc(12.5, '#34D399'),
      fillPath(traceEllipse(0, 0, 6.5, 10.5), PUPIL_COLOR),
      HIGHLIGHTS,
    ],
  },
  'eyes-violet': {
    iris: createIris('#A855F7', 9),
    lashes: [
      strokePath('M55 86A19 19 0 0 1 90 78M56 81L49 78M59 76L53 71M64 72L60 66', PUPIL_COLOR, 2.6),
      strokePath(
        'M145 86A19 19 0 0 0 110 78M144 81L151 78M141 76L147 71M136 72L140 66',
        PUPIL_COLOR,
        2.6,
      ),
    ],
  },
  'eyes-hearts': {
    iris: [fillPath(traceHeart(0, 1, 14), '#F43F5E'), fillPath(traceCircle(6, -5, 3), '#FFFFFF')],
  },
  'eyes-stars': {
    iris: [
      createDisc(14.5, '#1E3A8A'),
      fillPath(traceStar(0, 0, 11.5), '#FDE047'),
      fillPath(traceCircle(7, -8, 2), '#FFFFFF'),
    ],
  },
  'eyes-galaxy': {
    iris: [
      createDisc(15, '#2E1065'),
      strokePath('M-11 2A11 11 0 0 0 7 9', '#E879F9', 3.5),
      strokePath('M-10 -5A11 11 0 0 1 -2 -11', '#22D3EE', 2.5),
      fillPath(traceSparkle(4, -3, 7) + traceCircle(-4, 3, 1.4) + traceCircle(10, 4, 1), '#FFFFFF'),
    ],
  },
};
