import type { OwlItemId } from '@tawny/domain/companion';

import { fillPath, type Shape, strokePath } from '../layers';
import { traceCircle, traceHeart } from '../paths';
import { traceEyeCircles } from './face';

const BRIDGE_AND_ARMS_PATH = 'M96 84Q100 80 104 84M51 84L39 81M149 84L161 81';

const SUN_LENSES_PATH =
  'M51 70H96C97 94 91 108 74 108C56 108 50 94 51 70ZM149 70H104C103 94 109 108 126 108C144 108 150 94 149 70Z';

const GOGGLE_LENS_PATH =
  'M70 65H130Q153 65 153 87Q153 110 130 110C112 110 112 94 100 94C88 94 88 110 70 110Q47 110 47 87Q47 65 70 65Z';

const CAT_EYE_LENSES_PATH =
  'M47 68C72 64 96 70 96 88C96 102 86 109 74 109C58 109 50 94 47 68ZM153 68C128 64 104 70 104 88C104 102 114 109 126 109C142 109 150 94 153 68Z';

const HEART_LENSES_PATH = traceHeart(73, 89, 26) + traceHeart(127, 89, 26);

export const GLASSES: Record<OwlItemId<'glasses'>, Shape[]> = {
  'glasses-none': [],
  'glasses-round': [strokePath(traceEyeCircles(22) + BRIDGE_AND_ARMS_PATH, '#334155', 4)],
  'glasses-sun': [
    fillPath(SUN_LENSES_PATH, '#0F172A', 0.8),
    strokePath('M59 88L70 77M64 94L81 77M112 88L123 77M117 94L134 77', '#FFFFFF', 2.5, 0.4),
    strokePath(`${SUN_LENSES_PATH}M96 76H104M51 73L41 75M149 73L159 75`, '#0F172A', 4.5),
  ],
  'glasses-goggles': [
    strokePath('M46 87H40M154 87H160', '#155E75', 11),
    fillPath(GOGGLE_LENS_PATH, '#67E8F9', 0.3),
    strokePath(GOGGLE_LENS_PATH, '#06B6D4', 5),
    strokePath('M54 82Q55 73 64 71M96 79L103 72', '#FFFFFF', 2.5),
  ],
  'glasses-cat-eye': [
    strokePath(CAT_EYE_LENSES_PATH + BRIDGE_AND_ARMS_PATH, '#A21CAF', 4),
    fillPath('M39 60Q54 66 72 66Q56 70 50 86ZM161 60Q146 66 128 66Q144 70 150 86Z', '#A21CAF'),
    fillPath(traceCircle(50, 70, 2) + traceCircle(150, 70, 2), '#FFFFFF'),
  ],
  'glasses-cinema': [
    fillPath('M51 70H95V96L87 106H51Z', '#EF4444', 0.55),
    fillPath('M149 70H105V96L113 106H149Z', '#06B6D4', 0.55),
    fillPath(
      'M45 65H155V110H112L104 95H96L88 110H45ZM52 71V104H85L94 89V71ZM106 71V89L115 104H148V71Z',
      '#FFFFFF',
    ),
    strokePath('M45 65H155V110H112L104 95H96L88 110H45Z', '#94A3B8', 1.5),
  ],
  'glasses-monocle': [
    strokePath('M144 102C142 124 156 132 160 108', '#B45309', 1.8),
    fillPath(traceCircle(126, 88, 22), '#BAE6FD', 0.25),
    strokePath(traceCircle(126, 88, 22), '#B45309', 5),
    strokePath(traceCircle(126, 88, 22), '#FCD34D', 2.5),
    fillPath(traceCircle(144, 104, 3.2), '#B45309'),
  ],
  'glasses-hearts': [
    fillPath(HEART_LENSES_PATH, '#FB7185', 0.35),
    strokePath(`${HEART_LENSES_PATH}M47 81H39M153 81H161`, '#E11D48', 4),
  ],
};
