import type { OwlItemId } from '@tawny/domain/companion';

import { fillPath, type Shape, strokePath } from '../layers';
import { traceCircle, traceEllipse, traceStar } from '../paths';

interface Outfit {
  /** Stretched to the height of the stage's torso. */
  garment?: Shape[];
  /** Scaled uniformly, so that circles stay round, and painted over the wise owl's beard. */
  accessories?: Shape[];
  sleeveColor?: string;
}

const NECKLINE_PATH = 'M41 113Q100 129 159 113';

const TORSO_PATH = 'M35.5 112Q100 121 164.5 112C163 160 140 187 100 187C60 187 37 160 35.5 112Z';

const LAPELS_PATH =
  'M78 116L100 156L77 141L81 135L68 116ZM122 116L100 156L123 141L119 135L132 116Z';

export const OUTFITS: Record<OwlItemId<'outfit'>, Outfit> = {
  'outfit-none': {},
  'outfit-scarf': {
    garment: [
      fillPath('M114 128L132 124L139 163L120 167Z', '#DC2626'),
      strokePath('M122 166L123 172M127 165L128 171M132 164L133 170M137 163L138 169', '#DC2626', 3),
      fillPath('M117.7 152L136.3 148L137.2 153L118.5 157Z', '#FECACA'),
      strokePath('M44 115Q100 135 156 115', '#EF4444', 17),
    ],
  },
  'outfit-bandana': {
    garment: [
      fillPath('M54 120Q100 122 146 120Q130 152 100 168Q70 152 54 120Z', '#2563EB'),
      strokePath('M67 132Q80 150 100 161Q120 150 133 132', '#BFDBFE', 1.6),
      strokePath(NECKLINE_PATH, '#1D4ED8', 9),
    ],
    accessories: [
      fillPath(
        traceStar(100, 150, 5.5) + traceStar(85, 139, 4) + traceStar(115, 139, 4),
        '#FFFFFF',
      ),
    ],
  },
  'outfit-bow-tie': {
    accessories: [
      fillPath('M100 133L79 121Q73 133 79 146ZM100 133L121 121Q127 133 121 146Z', '#0EA5E9'),
      strokePath('M94 132L85 129M94 135L85 138M106 132L115 129M106 135L115 138', '#0369A1', 1.5),
      fillPath(traceEllipse(100, 133, 5.5, 6.5), '#0369A1'),
    ],
  },
  'outfit-jumper': {
    garment: [
      fillPath(TORSO_PATH, '#0D9488'),
      strokePath(
        'M46 146L55 154L64 147L73 157L82 149L91 158L100 150L109 158L118 149L127 157L136 147L145 154L154 146',
        '#FEF3C7',
        4,
      ),
      strokePath('M57 165Q100 176 143 165', '#FBBF24', 4),
      strokePath(NECKLINE_PATH, '#115E59', 10),
    ],
    sleeveColor: '#0F766E',
  },
  'outfit-lab-coat': {
    garment: [
      fillPath(TORSO_PATH, '#F8FAFC'),
      fillPath('M78 116H122L100 156Z', '#38BDF8'),
      strokePath(`${TORSO_PATH}${LAPELS_PATH}M100 156V186`, '#A8B5C7', 1.6),
      strokePath('M122 156V149', '#EF4444', 3),
      strokePath('M128 156V151', '#2563EB', 3),
      fillPath('M116 155H134V165Q125 173 116 165Z', '#CBD5E1'),
    ],
    accessories: [fillPath(traceCircle(93, 160, 2.2) + traceCircle(93, 169, 2.2), '#64748B')],
    sleeveColor: '#D8E0EA',
  },
  'outfit-dungarees': {
    garment: [
      strokePath('M80 146L63 114M120 146L137 114', '#1D4ED8', 8),
      fillPath(
        'M74 142H126Q127 160 151.5 159C141 178 123 187 100 187C77 187 59 178 48.5 159Q73 160 74 142Z',
        '#3B82F6',
      ),
      strokePath('M88 155H112V165Q100 176 88 165Z', '#BFDBFE', 1.8),
      strokePath('M81 147V148M119 147V148', '#FDE047', 6),
    ],
  },
  'outfit-spacesuit': {
    garment: [
      fillPath(TORSO_PATH, '#E2E8F0'),
      strokePath('M57 166Q100 180 143 166', '#F97316', 5),
      strokePath(NECKLINE_PATH, '#64748B', 12),
      strokePath(NECKLINE_PATH, '#7DD3FC', 3),
    ],
    accessories: [
      strokePath('M118 156Q136 160 133 143', '#94A3B8', 4),
      fillPath(
        'M85 145H115Q120 145 120 150V161Q120 166 115 166H85Q80 166 80 161V150Q80 145 85 145Z',
        '#334155',
      ),
      fillPath(traceCircle(89, 152, 3), '#F87171'),
      fillPath(traceCircle(100, 152, 3), '#FDE047'),
      fillPath(traceCircle(111, 152, 3), '#4ADE80'),
      strokePath('M88 160H112', '#7DD3FC', 2.5),
      fillPath(traceCircle(68, 143, 7) + traceCircle(133, 142, 4), '#2563EB'),
      fillPath(traceStar(68, 143, 5), '#FFFFFF'),
    ],
    sleeveColor: '#B8C4D4',
  },
  'outfit-medal': {
    garment: [
      strokePath('M66 114L100 148L134 114', '#2563EB', 11),
      strokePath('M66 114L100 148L134 114', '#FFFFFF', 3),
    ],
    accessories: [
      fillPath(traceCircle(100, 158, 16), '#D97706'),
      fillPath(traceCircle(100, 158, 13), '#FCD34D'),
      fillPath(traceStar(100, 158, 9.5), '#D97706'),
    ],
  },
  'outfit-robe': {
    garment: [
      fillPath('M35.5 112L94 126Q86 160 68 186Q48 186 34 178Q40 150 35.5 112Z', '#7E22CE'),
      fillPath('M164.5 112L106 126Q114 160 132 186Q152 186 166 178Q160 150 164.5 112Z', '#7E22CE'),
      strokePath(
        'M94 128Q86 160 68 185Q48 186 35 178M106 128Q114 160 132 185Q152 186 165 178',
        '#FBBF24',
        3.5,
      ),
      strokePath('M45 116Q100 136 155 116', '#F8FAFC', 19),
      strokePath('M62 121V125M78 124V128M122 124V128M138 121V125', '#334155', 2.6),
    ],
    accessories: [
      fillPath(traceCircle(100, 132, 7.5), '#FBBF24'),
      fillPath(traceCircle(100, 132, 4), '#E11D48'),
    ],
    sleeveColor: '#6B21A8',
  },
};
