import type { DeviceProgram, RunEvent } from '@tawny/domain/studio';

import type { Runtime } from './loadRuntime';

export interface RunOptions {
  program: DeviceProgram;
  runtime: Runtime;
  /** Discards the run's worker or frame. */
  signal: AbortSignal;
  onEvent: (event: RunEvent) => void;
}
