import {
  fillPath,
  holdValue,
  type Keyframe,
  type Motion,
  type Shape,
  type Track,
  type Vector,
} from './layers';
import { traceCircle, traceHeart, traceSparkle } from './paths';

export type OwlMood = 'idle' | 'thinking' | 'celebrating' | 'encouraging';

type AnimatedLayerName =
  | 'shadow'
  | 'figure'
  | 'body'
  | 'leftWing'
  | 'rightWing'
  | 'eyes'
  | 'irises'
  | 'lids'
  | 'hat'
  | 'decorations';

export interface MoodDefinition {
  /** Positive rotation raises either wing, because the right wing is mirrored. */
  motions: Partial<Record<AnimatedLayerName, Motion>>;
  decorations: Shape[];
}

export const FRAMES_PER_SECOND = 30;
export const LOOP_FRAME_COUNT = 120;

const LID_TRAVEL_FRAME_COUNT = 3;

/** Goes from `start` to `peak` and back `cycleCount` times, so the loop has no discontinuity. */
function oscillateValue<Value>(start: Value, peak: Value, cycleCount: number): Track<Value> {
  const cycleFrameCount = LOOP_FRAME_COUNT / cycleCount;
  const cycles = Array.from({ length: cycleCount }, (_value, index): Keyframe<Value>[] => [
    [(index + 0.5) * cycleFrameCount, peak],
    [(index + 1) * cycleFrameCount, start],
  ]);
  return [[0, start], ...cycles.flat()];
}

/** Shows the lids in place of the eyes from `startFrame` to `endFrame`. */
function closeEyes(startFrame: number, endFrame: number): { eyes: Motion; lids: Motion } {
  const createTrack = <Value>(open: Value, closed: Value, rampFrameCount: number): Track<Value> => [
    [0, open],
    [startFrame - rampFrameCount, open],
    [startFrame, closed],
    [endFrame, closed],
    [endFrame + rampFrameCount, open],
    [LOOP_FRAME_COUNT, open],
  ];
  return {
    eyes: {
      scale: createTrack<Vector>([1, 1], [1, 0.1], LID_TRAVEL_FRAME_COUNT),
      opacity: createTrack(1, 0, 1),
    },
    lids: { opacity: createTrack(0, 1, 1) },
  };
}

function blinkEyes(frame: number): { eyes: Motion; lids: Motion } {
  const { eyes, lids } = closeEyes(frame, frame + 2);
  // The lids are drawn as smiling arcs. Flipped and flattened, they are relaxed.
  return { eyes, lids: { ...lids, scale: holdValue([1, -0.6]) } };
}

const FLAPPING_WING: Motion = {
  offset: holdValue([-2, 15]),
  scale: holdValue([0.9, 0.84]),
  rotation: oscillateValue(126, 92, 8),
};

export const MOODS: Record<OwlMood, MoodDefinition> = {
  idle: {
    motions: {
      ...blinkEyes(80),
      body: { scale: oscillateValue<Vector>([1, 1], [1.012, 1.025], 1) },
      leftWing: { rotation: oscillateValue(0, 5, 1) },
      rightWing: { rotation: oscillateValue(0, 5, 1) },
    },
    decorations: [],
  },
  thinking: {
    motions: {
      ...blinkEyes(100),
      body: { rotation: oscillateValue(-4, -1, 1) },
      irises: { offset: oscillateValue<Vector>([1.5, -3.5], [-1.5, -3.5], 1) },
      leftWing: {
        offset: holdValue([0, 12]),
        rotation: oscillateValue(-72, -64, 4),
        scale: holdValue([0.85, 0.8]),
      },
      decorations: { opacity: oscillateValue(1, 0.35, 3) },
    },
    decorations: [
      fillPath(
        traceCircle(172, 56, 3.5) + traceCircle(181, 42, 5.5) + traceCircle(191, 22, 9),
        '#94A3B8',
      ),
    ],
  },
  celebrating: {
    motions: {
      shadow: { scale: oscillateValue<Vector>([1, 1], [0.75, 0.75], 4) },
      figure: { offset: oscillateValue<Vector>([0, 0], [0, -11], 4) },
      body: { scale: oscillateValue<Vector>([1.01, 0.97], [0.98, 1], 4) },
      leftWing: FLAPPING_WING,
      rightWing: FLAPPING_WING,
      eyes: { opacity: holdValue(0) },
      hat: { rotation: oscillateValue(-2, 2, 2) },
      decorations: { opacity: oscillateValue(1, 0.3, 4) },
    },
    decorations: [
      fillPath(traceSparkle(14, 40, 10) + traceSparkle(180, 170, 7), '#FBBF24'),
      fillPath(traceSparkle(186, 34, 8), '#2DD4BF'),
      fillPath(traceSparkle(20, 172, 6), '#818CF8'),
    ],
  },
  encouraging: {
    motions: {
      ...closeEyes(54, 76),
      body: { rotation: oscillateValue(-3, 0, 2) },
      rightWing: { ...FLAPPING_WING, rotation: oscillateValue(130, 104, 4) },
      decorations: { offset: oscillateValue<Vector>([0, 0], [0, -6], 2) },
    },
    decorations: [fillPath(traceHeart(184, 46, 9), '#FB7185')],
  },
};
