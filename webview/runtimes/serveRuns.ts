import type { DeviceProgram, RunEvent, RunResult } from '@tawny/domain/studio';

import { createRunReporter, type RunReporter } from './runReporter';

export interface RuntimeFiles {
  wasmModule?: WebAssembly.Module;
  /** Python's standard library, as a ZIP archive. */
  library?: Uint8Array<ArrayBuffer>;
}

/** A "run" command transfers the port that receives its events. */
export type WorkerCommand =
  { type: 'boot'; files: RuntimeFiles } | { type: 'run'; program: DeviceProgram };

type ExecuteProgram = (
  program: DeviceProgram,
  reporter: RunReporter,
) => RunResult | Promise<RunResult>;

/** The main function of a worker. */
export function serveRuns(bootRuntime: (files: RuntimeFiles) => Promise<ExecuteProgram>): void {
  // A program must not start threads that outlive its deadline.
  Reflect.deleteProperty(self, 'Worker');
  let bootedRuntime: Promise<ExecuteProgram>;

  self.onmessage = async ({ data, ports: [eventPort] }: MessageEvent<WorkerCommand>) => {
    if (data.type === 'boot') {
      bootedRuntime = bootRuntime(data.files);
      return;
    }
    const postEvent = (event: RunEvent): void => eventPort?.postMessage(event);
    const reporter = createRunReporter(postEvent);
    try {
      const executeProgram = await bootedRuntime;
      postEvent({ type: 'started' });
      reporter.reportResult(await executeProgram(data.program, reporter));
    } catch {
      reporter.reportResult({ status: 'crashed' });
    }
  };
}
