import type { OwlItemId } from '@tawny/domain/companion';

import { fillPath, type Shape, strokePath } from '../layers';
import { traceCircle, traceEllipse, tracePetals, traceSparkle, traceStar } from '../paths';

function createFlower(x: number, y: number, radius: number, color: string): Shape[] {
  return [fillPath(tracePetals(x, y, radius), color), fillPath(traceCircle(x, y, 3.6), '#FDE047')];
}

export const HATS: Record<OwlItemId<'hat'>, Shape[]> = {
  'hat-none': [],
  'hat-sprout': [
    strokePath('M100 40Q98 28 102 19', '#15803D', 4),
    fillPath('M101 22C101 8 114 2 127 6C125 19 114 26 101 22Z', '#4ADE80'),
    fillPath('M100 28C89 31 79 25 77 14C89 11 99 16 100 28Z', '#22C55E'),
    strokePath('M102 21Q108 14 117 11M99 27Q94 21 87 19', '#15803D', 1.6),
  ],
  'hat-bow': [
    fillPath('M96 38L84 55L92 54L96 59L100 44L104 59L108 54L116 55L104 38Z', '#BE185D'),
    fillPath('M100 36C88 20 72 14 69 23C66 32 67 42 72 48C80 51 92 44 100 36Z', '#EC4899'),
    fillPath('M100 36C112 20 128 14 131 23C134 32 133 42 128 48C120 51 108 44 100 36Z', '#EC4899'),
    fillPath(
      traceCircle(77, 27, 2.4) + traceCircle(76, 40, 2.4) + traceCircle(86, 34, 2.4),
      '#FCE7F3',
    ),
    fillPath(
      traceCircle(123, 27, 2.4) + traceCircle(124, 40, 2.4) + traceCircle(114, 34, 2.4),
      '#FCE7F3',
    ),
    fillPath(traceEllipse(100, 36, 7, 8), '#DB2777'),
  ],
  'hat-party': [
    fillPath('M105 0L126 47Q100 56 76 43Z', '#8B5CF6'),
    fillPath('M97 12Q104 17 112.5 17L116 25Q102 25 92.5 18.5Z', '#FDE047'),
    fillPath('M86.5 27.5Q102 36 120.5 34.5L123.5 42Q100 45 82 34Z', '#5EEAD4'),
    strokePath('M76 44Q100 56 126 48', '#F472B6', 6),
    fillPath(tracePetals(105, 0, 7), '#F472B6'),
  ],
  'hat-beanie': [
    fillPath('M61 46C61 22 78 12 100 12C122 12 139 22 139 46Z', '#14B8A6'),
    strokePath('M78 40Q79 27 87 19M100 38V18M122 40Q121 27 113 19', '#0D9488', 2.5),
    strokePath('M62 48Q100 38 138 48', '#0F766E', 14),
    strokePath('M70 43V50M82 41V48M94 40V47M106 40V47M118 41V48M130 43V50', '#2DD4BF', 2),
    fillPath(tracePetals(100, 7, 9) + traceCircle(100, 7, 8), '#5EEAD4'),
  ],
  'hat-explorer': [
    fillPath(traceEllipse(100, 9, 6, 4), '#A98B52'),
    fillPath('M64 38H136L155 50Q100 62 45 50Z', '#C9AC72'),
    fillPath('M64 42C64 20 79 9 100 9C121 9 136 20 136 42Z', '#E6D09C'),
    strokePath('M84 36Q85 19 97 11M116 36Q115 19 103 11', '#C9AC72', 2),
    fillPath('M65 34Q100 40 135 34L136 42Q100 49 64 42Z', '#4D7C0F'),
    strokePath('M95 37H105V46H95Z', '#FDE68A', 2),
    strokePath('M46 50Q100 62 154 50', '#A98B52', 3),
  ],
  'hat-beret': [
    strokePath('M102 19L105 10', '#991B1B', 5),
    strokePath('M70 46Q100 40 130 50', '#991B1B', 8),
    fillPath(
      'M60 36C62 20 88 14 110 18C134 22 152 36 146 47C140 55 124 43 100 42C80 41 58 49 60 36Z',
      '#DC2626',
    ),
    strokePath('M72 30Q80 23 94 23', '#F87171', 3),
  ],
  'hat-flowers': [
    strokePath('M54 56Q100 28 146 56', '#15803D', 4),
    fillPath('M58 54Q46 48 41 60Q52 65 58 54ZM142 54Q154 48 159 60Q148 65 142 54Z', '#22C55E'),
    fillPath('M90 40Q80 32 85 23Q95 29 90 40ZM110 40Q120 32 115 23Q105 29 110 40Z', '#22C55E'),
    ...createFlower(61, 51, 9, '#A78BFA'),
    ...createFlower(139, 51, 9, '#A78BFA'),
    ...createFlower(79, 43, 10, '#7DD3FC'),
    ...createFlower(121, 43, 10, '#7DD3FC'),
    ...createFlower(100, 40, 12, '#F43F8E'),
  ],
  'hat-graduate': [
    fillPath('M72 28H128V48Q100 57 72 48Z', '#293548'),
    fillPath('M100 6L152 23L100 40L48 23Z', '#475569'),
    strokePath('M100 22L138 28V42', '#FBBF24', 2.5),
    fillPath(traceEllipse(100, 22, 4.5, 3), '#FBBF24'),
    fillPath('M135 41H141L144 55H132Z', '#FBBF24'),
  ],
  'hat-top': [
    fillPath('M72 2H128L124 46H76Z', '#3F4A5E'),
    fillPath(traceEllipse(100, 2, 28, 5), '#5B6880'),
    strokePath('M81 12L82 25', '#7C8AA3', 3),
    fillPath('M74.5 31Q100 36 125.5 31L124 46H76Z', '#E11D48'),
    fillPath('M56 39Q100 48 144 39C146 50 124 55 100 55C76 55 54 50 56 39Z', '#323C4E'),
  ],
  'hat-wizard': [
    fillPath(traceEllipse(100, 47, 52, 9), '#3730A3'),
    fillPath(
      'M70 45C80 28 84 4 102 -6C114 -12 130 -4 136 8C128 4 120 4 117 9C119 22 124 34 130 45Q100 54 70 45Z',
      '#4F46E5',
    ),
    fillPath('M73.5 38Q100 46 126.5 38L130 45Q100 54 70 45Z', '#FBBF24'),
    fillPath(traceStar(99, 24, 9) + traceSparkle(106, 5, 4) + traceSparkle(115, 32, 4), '#FDE68A'),
    fillPath(traceCircle(136, 9, 3.5), '#FBBF24'),
  ],
  'hat-crown': [
    fillPath('M72 42C68 12 132 12 128 42Z', '#BE123C'),
    fillPath('M70 46L63 16L84 31L100 7L116 31L137 16L130 46Z', '#FCD34D'),
    fillPath(traceCircle(63, 15, 4) + traceCircle(100, 6, 5) + traceCircle(137, 15, 4), '#F59E0B'),
    strokePath('M71 47Q100 52 129 47', '#D97706', 8),
    fillPath('M100 25L106 34L100 43L94 34Z', '#E11D48'),
    fillPath(traceCircle(79, 38, 3) + traceCircle(121, 38, 3), '#0EA5E9'),
  ],
};
