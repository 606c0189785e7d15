import { z } from 'zod';

import type { DeviceLanguage, Language } from './language';
import type { DeviceProgram } from './run';
import { runEventSchema } from './runSchemas';

/** From the app to the runner page. */
export type RunnerCommand =
  | { type: 'prepare'; language: DeviceLanguage }
  | { type: 'run'; runId: number; program: DeviceProgram }
  | { type: 'clear' }
  /** `text` is absent when the file could not be read. */
  | { type: 'asset'; fileName: string; text?: string }
  | { type: 'ping' };

export const runnerMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('readAsset'), fileName: z.string() }),
  z.object({ type: z.literal('runEvent'), runId: z.int(), event: runEventSchema }),
  /** A worker missed its deadline, so it is in native code, which `terminate` may not interrupt. */
  z.object({ type: z.literal('workerUnresponsive') }),
  z.object({ type: z.literal('pong') }),
]);

export type EditorAction = 'undo' | 'redo' | 'indent' | 'outdent' | 'blur';

export interface LineHighlight {
  line: number;
  kind: 'current' | 'error';
}

/** From the app to the editor page. */
export type EditorCommand =
  | { type: 'open'; language: Language; source: string; maxLength: number }
  | { type: 'style'; cssVariables: Record<string, string | undefined> }
  | { type: 'insert'; text: string }
  | { type: 'replace'; source: string }
  | { type: 'action'; action: EditorAction }
  | { type: 'highlight'; highlight?: LineHighlight };

export const editorMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('change'), source: z.string() }),
  z.object({ type: z.literal('focus') }),
  z.object({ type: z.literal('lengthExceeded') }),
]);

export type RunnerMessage = z.infer<typeof runnerMessageSchema>;
export type EditorMessage = z.infer<typeof editorMessageSchema>;
