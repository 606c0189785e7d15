import type { LevelMap } from './adventurePack';
import type { DeviceLanguage, Language } from './language';
import type { OutputBlock, RunEvent, RunResult, TextBlock } from './runSchemas';
import type { DomCheck } from './studioPack';

export interface Program {
  language: Language;
  source: string;
  /** For SQL, a script that prepares the database. */
  stdin?: string;
  domChecks?: DomCheck[];
  /** Gives a Python program the owl's commands. */
  levelMap?: LevelMap;
}

export interface DeviceProgram extends Program {
  language: DeviceLanguage;
}

export interface Run extends Omit<RunResult, 'status'> {
  status: 'starting' | 'running' | RunResult['status'];
  output: OutputBlock[];
}

export function isRunActive(run: Run | undefined): boolean {
  return run?.status === 'starting' || run?.status === 'running';
}

/** Joins `block` to the last one when both are text of the same kind. */
export function appendOutput(output: OutputBlock[], block: OutputBlock): OutputBlock[] {
  const lastBlock = output.at(-1);
  return block.kind !== 'table' && lastBlock?.kind === block.kind
    ? [...output.slice(0, -1), { kind: block.kind, text: lastBlock.text + block.text }]
    : [...output, block];
}

export function applyRunEvent(run: Run, event: RunEvent): Run {
  switch (event.type) {
    case 'started':
      return { ...run, status: 'running' };
    case 'output':
      return { ...run, output: event.blocks.reduce(appendOutput, run.output) };
    case 'finished':
      return { output: run.output, ...event.result };
  }
}

export function getOutputText({ output }: Run, kind: TextBlock['kind']): string {
  return output.map((block) => (block.kind === kind ? block.text : '')).join('');
}
