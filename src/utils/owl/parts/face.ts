import { fillPath, strokePath, type Vector } from '../layers';
import { traceCircle, traceEllipse } from '../paths';

export const PUPIL_COLOR = '#2B1B12';

const EYE_CENTERS: Vector[] = [
  [74, 88],
  [126, 88],
];

export function traceEyeCircles(radius: number): string {
  return EYE_CENTERS.map((center) => traceCircle(...center, radius)).join('');
}

export const FACE_PATH = traceEyeCircles(30) + traceEllipse(100, 102, 22, 15);

export const EYE_WHITES = fillPath(traceEyeCircles(19), '#FFFFFF');

export const CLOSED_LIDS = strokePath('M59 94Q74 72 89 94M111 94Q126 72 141 94', PUPIL_COLOR, 5.5);

export const CHEEKS = fillPath(
  traceEllipse(58, 107, 6.5, 4) + traceEllipse(142, 107, 6.5, 4),
  '#FB7185',
  0.45,
);

export const BEAK = fillPath(
  'M100 96C106 96 109 99 109 101C108 108 103 113 100 116C97 113 92 108 91 101C91 99 94 96 100 96Z',
  '#F97316',
);
