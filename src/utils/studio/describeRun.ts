import { MAX_ADVENTURE_STEP_COUNT, RUN_TIMEOUT_MS } from '@tawny/domain/studio';
import type { LineHighlight, Run, TraceEnding } from '@tawny/domain/studio';

export interface RunDescription {
  title: string;
  detail?: string;
}

const DESCRIPTION_BY_STATUS: Partial<Record<Run['status'], RunDescription>> = {
  timeout: {
    title: `Stopped after ${RUN_TIMEOUT_MS / 1000} seconds`,
    detail: 'That’s the time limit. Look for a loop that never ends.',
  },
  outputLimit: {
    title: 'Stopped: too much output',
    detail: 'Look for a loop that keeps printing.',
  },
  inputRequired: {
    title: 'Your program asked for input',
    detail: 'There was no line left for it to read.',
  },
  stopped: { title: 'Stopped' },
  crashed: {
    title: 'That run couldn’t finish',
    detail: 'It may have needed too much memory. Your code is safe, so try again.',
  },
  unsupported: {
    title: 'This device can’t run that language',
    detail: 'Lockdown Mode can cause this. Lessons and projects run online when you’re signed in.',
  },
};

const DESCRIPTION_BY_ENDING: Record<Exclude<TraceEnding, 'goal'>, RunDescription> = {
  treeAhead: { title: 'There’s no path that way' },
  waterAhead: { title: 'Your owl can’t walk on water' },
  gateAhead: { title: 'The gate is still locked' },
  noWater: { title: 'There’s no water ahead to fly over' },
  noLanding: { title: 'There’s nowhere to land behind the water' },
  noKeyHere: { title: 'There’s no key on this square' },
  noKeyHeld: { title: 'Your owl has no key' },
  noGate: { title: 'There’s no gate ahead to unlock' },
  stepLimit: {
    title: 'Your owl needs a rest',
    detail: `It followed ${MAX_ADVENTURE_STEP_COUNT} commands. Look for a loop that never ends.`,
  },
};

/** Says why a run did not end normally. Returns undefined for an active or successful run. */
export function describeRun({ status, errorLine }: Run): RunDescription | undefined {
  if (status === 'error') {
    return { title: errorLine ? `Error on line ${errorLine}` : 'Your code has an error' };
  }
  return DESCRIPTION_BY_STATUS[status];
}

/** Says why a finished run did not reach the goal. */
export function describeUnsolvedRun(run: Run): RunDescription {
  const { ending, steps = [] } = run.trace ?? {};
  if (ending && ending !== 'goal') {
    return {
      detail: `It stopped on line ${steps.at(-1)?.line}.`,
      ...DESCRIPTION_BY_ENDING[ending],
    };
  }
  return describeRun(run) ?? { title: 'Not home yet', detail: 'Your code ended before the nest.' };
}

export function getErrorHighlight(run: Run | undefined): LineHighlight | undefined {
  const ending = run?.trace?.ending;
  const hasFailedStep = ending !== undefined && ending !== 'goal' && ending !== 'stepLimit';
  const line = hasFailedStep ? run?.trace?.steps.at(-1)?.line : run?.errorLine;
  return line === undefined ? undefined : { line, kind: 'error' };
}
