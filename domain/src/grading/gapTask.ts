import { GAP_MARKER, type GapTask } from '../content';

export function listGapAnswers(task: GapTask): string[] {
  return [task.answer, ...(task.alternatives ?? [])];
}

/** The word or symbol after the gap, which is the unit of a numeric answer: "km" in "___ km". */
export function getGapUnit(task: GapTask): string {
  const [, textAfterGap = ''] = task.prompt.split(GAP_MARKER);
  const [unit = ''] = textAfterGap.trim().split(/[\s.,;?!]/);
  return unit;
}
