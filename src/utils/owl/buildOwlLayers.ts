import type { OwlAppearance } from '@tawny/domain/companion';

import { fillPath, holdValue, type Layer, type Shape, strokePath, type Vector } from './layers';
import { type MoodDefinition, MOODS, type OwlMood } from './moods';
import { EYES } from './parts/eyes';
import { BEAK, CHEEKS, CLOSED_LIDS, EYE_WHITES, FACE_PATH } from './parts/face';
import { GLASSES } from './parts/glasses';
import { HATS } from './parts/hats';
import { OUTFITS } from './parts/outfits';
import { type Plumage, PLUMAGES } from './parts/plumages';
import { STAGES } from './parts/stages';
import { traceEllipse } from './paths';

const GROUND_ANCHOR: Vector = [100, 191];
const BODY_ANCHOR: Vector = [100, 186];
const NECK_ANCHOR: Vector = [100, 118];
const EYES_ANCHOR: Vector = [100, 88];
const HAT_ANCHOR: Vector = [100, 48];
const LEFT_IRIS_CENTER: Vector = [76, 88];
const RIGHT_IRIS_CENTER: Vector = [124, 88];
const FOREHEAD_MARKING_POINTS: Vector[] = [
  [88, 49],
  [100, 58],
  [112, 49],
];

const SHADOW = fillPath(traceEllipse(...GROUND_ANCHOR, 46, 5), '#000000', 0.1);
const FEET = strokePath(
  [76, 83, 90, 110, 117, 124].map((x) => `M${x} 182.6v5.8`).join(''),
  '#F59E0B',
  7.2,
);

function buildMarkings({ marking }: Plumage, points: Vector[]): Shape[] {
  if (!marking) return [];
  return points.map((point) =>
    fillPath(marking.tracePath(...point, marking.radius), marking.color),
  );
}

function buildTorso(appearance: OwlAppearance): Layer {
  const stage = STAGES[appearance.growthStage];
  const plumage = PLUMAGES[appearance.plumage];
  const areTuftsHidden = stage.areTuftsHiddenByHat && appearance.hat !== 'hat-none';
  return {
    name: 'torso',
    children: [
      ...(areTuftsHidden ? [] : [fillPath(stage.tuftsPath, plumage.wing)]),
      fillPath(stage.bodyPath, plumage.body),
      fillPath(stage.bellyPath, plumage.belly),
      ...stage.bellyFeatherPoints.map(([x, y]) =>
        strokePath(`M${x - 6} ${y}q6 8 12 0`, plumage.body, 2.6, 0.75),
      ),
      {
        name: 'garment',
        anchor: BODY_ANCHOR,
        scale: holdValue([1, stage.garmentScaleY]),
        children: OUTFITS[appearance.outfit].garment ?? [],
      },
    ],
  };
}

function buildEyes(appearance: OwlAppearance, { motions }: MoodDefinition): Layer {
  const { iris, lashes = [] } = EYES[appearance.eyes];
  const irises: Layer = {
    name: 'irises',
    ...motions.irises,
    children: [
      { name: 'leftIris', offset: holdValue(LEFT_IRIS_CENTER), children: iris },
      { name: 'rightIris', offset: holdValue(RIGHT_IRIS_CENTER), children: iris },
    ],
  };
  return {
    name: 'eyes',
    anchor: EYES_ANCHOR,
    ...motions.eyes,
    children: [EYE_WHITES, irises, ...lashes],
  };
}

function buildHead(appearance: OwlAppearance, mood: MoodDefinition): Layer {
  const stage = STAGES[appearance.growthStage];
  const plumage = PLUMAGES[appearance.plumage];
  return {
    name: 'head',
    offset: holdValue([0, stage.headOffsetY]),
    children: [
      ...buildMarkings(plumage, FOREHEAD_MARKING_POINTS),
      fillPath(FACE_PATH, plumage.face),
      CHEEKS,
      ...stage.faceFeathers,
      buildEyes(appearance, mood),
      { name: 'lids', anchor: EYES_ANCHOR, ...mood.motions.lids, children: [CLOSED_LIDS] },
      ...GLASSES[appearance.glasses],
      BEAK,
      { name: 'hat', anchor: HAT_ANCHOR, ...mood.motions.hat, children: HATS[appearance.hat] },
    ],
  };
}

function buildWings(appearance: OwlAppearance, { motions }: MoodDefinition): Layer[] {
  const { path, sleevePath, anchor, markingPoints } = STAGES[appearance.growthStage].wing;
  const plumage = PLUMAGES[appearance.plumage];
  const { sleeveColor } = OUTFITS[appearance.outfit];
  const children = [
    fillPath(path, plumage.wing),
    ...(sleeveColor ? [fillPath(sleevePath, sleeveColor)] : buildMarkings(plumage, markingPoints)),
  ];
  return [
    { name: 'leftWing', anchor, ...motions.leftWing, children },
    {
      name: 'mirror',
      anchor: BODY_ANCHOR,
      scale: holdValue([-1, 1]),
      children: [{ name: 'rightWing', anchor, ...motions.rightWing, children }],
    },
  ];
}

function buildBody(appearance: OwlAppearance, mood: MoodDefinition): Layer {
  const { headOffsetY, accessoryScale } = STAGES[appearance.growthStage];
  const accessories: Layer = {
    name: 'accessories',
    anchor: NECK_ANCHOR,
    offset: holdValue([0, headOffsetY]),
    scale: holdValue([accessoryScale, accessoryScale]),
    children: OUTFITS[appearance.outfit].accessories ?? [],
  };
  return {
    name: 'body',
    anchor: BODY_ANCHOR,
    ...mood.motions.body,
    children: [
      buildTorso(appearance),
      buildHead(appearance, mood),
      accessories,
      ...buildWings(appearance, mood),
    ],
  };
}

/** Returns the layer tree from which both the SVG and the Lottie animation are generated. */
export function buildOwlLayers(appearance: OwlAppearance, moodName: OwlMood): Layer {
  const { scale } = STAGES[appearance.growthStage];
  const mood = MOODS[moodName];
  return {
    name: 'owl',
    anchor: GROUND_ANCHOR,
    scale: holdValue([scale, scale]),
    children: [
      { name: 'shadow', anchor: GROUND_ANCHOR, ...mood.motions.shadow, children: [SHADOW] },
      { name: 'decorations', ...mood.motions.decorations, children: mood.decorations },
      { name: 'figure', ...mood.motions.figure, children: [buildBody(appearance, mood), FEET] },
    ],
  };
}
