import type { GrowthStage } from '@tawny/domain/progress';

import { fillPath, type Shape, strokePath, type Vector } from '../layers';
import { traceEllipse } from '../paths';

/** Items are drawn for the adult owl. The offsets and scales fit them to the other stages. */
interface StageGeometry {
  scale: number;
  headOffsetY: number;
  garmentScaleY: number;
  accessoryScale: number;
  bodyPath: string;
  bellyPath: string;
  bellyFeatherPoints: Vector[];
  tuftsPath: string;
  areTuftsHiddenByHat: boolean;
  faceFeathers: Shape[];
  /** The wing on the left of the picture. The other wing is its mirror image. */
  wing: { path: string; sleevePath: string; anchor: Vector; markingPoints: Vector[] };
}

const ADULT: StageGeometry = {
  scale: 1,
  headOffsetY: 0,
  garmentScaleY: 1,
  accessoryScale: 1,
  bodyPath:
    'M100 36C142 36 164 62 164 104C164 156 142 186 100 186C58 186 36 156 36 104C36 62 58 36 100 36Z',
  bellyPath:
    'M100 118C124 118 138 134 136 154C134 174 118 184 100 184C82 184 66 174 64 154C62 134 76 118 100 118Z',
  bellyFeatherPoints: [
    [84, 141],
    [100, 143],
    [116, 141],
    [92, 156],
    [108, 156],
    [100, 169],
  ],
  tuftsPath:
    'M44 68C34 52 34 32 38 20C52 30 66 36 80 40ZM156 68C166 52 166 32 162 20C148 30 134 36 120 40Z',
  areTuftsHiddenByHat: false,
  faceFeathers: [],
  wing: {
    path: 'M42 100C20 114 20 156 50 174C62 152 60 118 42 100Z',
    sleevePath: 'M42 99C26 109 21 133 30 153Q45 155 58.5 145C59 128 54 110.5 42 99Z',
    anchor: [46, 112],
    markingPoints: [
      [37, 124],
      [47, 135],
      [36, 143],
      [46, 155],
    ],
  },
};

const CHICK: StageGeometry = {
  scale: 1,
  headOffsetY: 24,
  garmentScaleY: 0.65,
  accessoryScale: 0.72,
  bodyPath:
    'M100 62C142 62 164 92 164 128C164 166 140 186 100 186C60 186 36 166 36 128C36 92 58 62 100 62Z',
  bellyPath: traceEllipse(100, 164, 30, 20),
  bellyFeatherPoints: [],
  tuftsPath:
    'M93 68C92 62 88 56 82 54C86 52 92 54 100 66ZM98 66C96 50 102 42 108 42C104 48 105 58 106 66ZM104 68C110 56 118 54 122 57C116 59 113 63 112 69Z',
  areTuftsHiddenByHat: true,
  faceFeathers: [],
  wing: {
    path: 'M42 122C26 130 26 154 46 166C56 154 54 134 42 122Z',
    sleevePath: 'M42 121C30.5 126.5 26.5 140 32 152Q43 154 53.4 149C53.8 139 50 128.5 42 121Z',
    anchor: [46, 128],
    markingPoints: [
      [40, 138],
      [43, 151],
    ],
  },
};

const BROWS_AND_BEARD_PATH =
  'M96 70C84 54 62 52 44 60C52 60 54 62 50 67C66 62 82 64 96 70Z' +
  'M104 70C116 54 138 52 156 60C148 60 146 62 150 67C134 62 118 64 104 70Z' +
  'M100 106C88 104 84 115 70 116Q75 124 84 123Q82 130 86 137L91 133Q93 141 100 146Q107 141 109 133L114 137Q118 130 116 123Q125 124 130 116C116 115 112 104 100 106Z';

export const STAGES: Record<GrowthStage, StageGeometry> = {
  chick: CHICK,
  young: {
    ...ADULT,
    scale: 0.91,
    tuftsPath:
      'M48 62C42 50 44 38 48 32C58 36 68 40 76 42ZM152 62C158 50 156 38 152 32C142 36 132 40 124 42Z',
  },
  adult: ADULT,
  wise: {
    ...ADULT,
    // The outline keeps white feathers visible on white plumage and outfits.
    faceFeathers: [
      strokePath(BROWS_AND_BEARD_PATH, '#475569', 2, 0.25),
      fillPath(BROWS_AND_BEARD_PATH, '#FFFFFF'),
    ],
  },
};
