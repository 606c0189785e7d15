import type { ReviewCard } from '../review';
import type { FactRow, NumericTemplate } from '../training';

type EstimateTemplate = Extract<NumericTemplate, { taskType: 'estimate' }>;

export function buildEstimateTemplate(overrides: Partial<EstimateTemplate> = {}): EstimateTemplate {
  return {
    id: 'physics-distance',
    subjectId: 'physics',
    lessonId: 'speed',
    kind: 'numeric',
    taskType: 'estimate',
    variables: [
      { kind: 'range', name: 'speed', min: 2, max: 20, step: 1 },
      { kind: 'range', name: 'time', min: 2, max: 20, step: 1 },
    ],
    constraints: [],
    prompt: 'How far do you get at {speed} m/s in {time} s?',
    answerExpression: 'speed * time',
    unit: 'm',
    tolerance: 0.05,
    hint: 'Every second adds the same distance.',
    explanation: '{speed} × {time} = {answer} m.',
    ...overrides,
  };
}

/** Row `n` has the text "Item n", the value "Value n" and the sort key `n`. */
export function buildFactRows(
  getOverrides: (index: number) => Partial<FactRow> = () => ({}),
): FactRow[] {
  return Array.from({ length: 20 }, (_value, index) => ({
    text: `Item ${index}`,
    value: `Value ${index}`,
    sortKey: index,
    explanation: `Fact ${index}.`,
    groupIndexes: [],
    ...getOverrides(index),
  }));
}

/** A card that has been due since 2026-01-04. */
export function buildReviewCard(overrides: Partial<ReviewCard> = {}): ReviewCard {
  return {
    dueAt: Date.UTC(2026, 0, 4),
    lastReviewAt: Date.UTC(2026, 0, 1),
    stability: 3,
    difficulty: 5,
    reviewCount: 1,
    lapseCount: 0,
    missedStepIds: [],
    updatedAt: 1,
    ...overrides,
  };
}
