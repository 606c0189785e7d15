import type { RunEvent, RunResult } from '@tawny/domain/studio';

import { createPreviewDocument } from './createPreviewDocument';
import type { RunOptions } from './runOptions';

const FATAL_STATUSES: RunResult['status'][] = ['timeout', 'outputLimit', 'navigated'];

/** Shows a preview, which stays interactive until it reports a fatal status or `signal` aborts. */
export function runInFrame({ program, runtime, signal, onEvent }: RunOptions): void {
  const frame = document.createElement('iframe');
  // Without allow-forms no submit event fires. The content security policy blocks the submission.
  frame.sandbox.add('allow-scripts', 'allow-forms');
  frame.title = 'Your page';
  frame.srcdoc = createPreviewDocument(program, runtime.script);

  /** The frame's first message comes from the runtime, before any of the learner's code runs. */
  function connectFrame({ source, ports: [eventPort] }: MessageEvent): void {
    if (source !== frame.contentWindow || !eventPort) return;
    window.removeEventListener('message', connectFrame);
    eventPort.onmessage = ({ data }: MessageEvent<RunEvent>) => {
      if (data.type === 'finished' && FATAL_STATUSES.includes(data.result.status)) {
        // Removal unloads the document, which would then report "navigated".
        eventPort.close();
        frame.remove();
      }
      onEvent(data);
    };
  }

  window.addEventListener('message', connectFrame, { signal });
  signal.addEventListener('abort', () => frame.remove());
  onEvent({ type: 'started' });
  document.body.append(frame);
}
