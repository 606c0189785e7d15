import { getOutputText, MAX_ADVENTURE_STEP_COUNT, RUN_TIMEOUT_MS } from '@tawny/domain/studio';
import type { LineHighlight, Run, TraceEnding } from '@tawny/domain/studio';

import { explainError, MEMORY_ADVICE } from './explainError';

export interface RunDescription {
  title: string;
  detail?: string;
  /** The runtime's own message, when a traceback or other output precedes it. */
  errorMessage?: string;
}

const ERROR_MESSAGE_PATTERN = /^([\w.]*(Error|Exception)\b|\S+: error: )/;
const MAX_ERROR_MESSAGE_LENGTH = 300;

const DESCRIPTION_BY_STATUS: Partial<Record<Run['status'], RunDescription>> = {
  timeout: {
    title: `Stopped after ${RUN_TIMEOUT_MS / 1000} seconds`,
    detail: 'That’s the time limit. Look for a loop that never ends, or a long wait.',
  },
  outputLimit: {
    title: 'Stopped: too much output',
    detail: 'Look for a loop that keeps printing.',
  },
  outOfMemory: { title: 'Stopped: out of memory', detail: MEMORY_ADVICE },
  navigated: {
    title: 'Stopped: your code left the page',
    detail: 'A preview can’t open another page or reload itself.',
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

function describeError(run: Run): RunDescription {
  const [firstBlock] = run.output;
  const lines = getOutputText(run, 'stderr').trimEnd().split('\n');
  const message = lines.find((line) => ERROR_MESSAGE_PATTERN.test(line)) ?? lines.at(-1) ?? '';
  const isFirstLine = firstBlock?.kind === 'stderr' && firstBlock.text.startsWith(message);
  const shortMessage = message.slice(0, MAX_ERROR_MESSAGE_LENGTH);
  return {
    title: run.errorLine ? `Error on line ${run.errorLine}` : 'Your code has an error',
    detail: explainError(shortMessage),
    errorMessage: isFirstLine ? undefined : shortMessage,
  };
}

/** Says why a run did not end normally. Returns undefined for an active or successful run. */
export function describeRun(run: Run): RunDescription | undefined {
  return run.status === 'error' ? describeError(run) : DESCRIPTION_BY_STATUS[run.status];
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
  const detail =
    steps.length > 0
      ? 'Your code ended before the nest.'
      : 'Your owl got no command. Each one needs brackets, as in move().';
  return describeRun(run) ?? { title: 'Not home yet', detail };
}

export function getErrorHighlight(run: Run | undefined): LineHighlight | undefined {
  const ending = run?.trace?.ending;
  const hasFailedStep = ending !== undefined && ending !== 'goal' && ending !== 'stepLimit';
  const line = hasFailedStep ? run?.trace?.steps.at(-1)?.line : run?.errorLine;
  return line === undefined ? undefined : { line, kind: 'error' };
}
