import './runner.css';

import {
  type DeviceLanguage,
  type DeviceProgram,
  isPreviewLanguage,
  type RunEvent,
  type RunnerCommand,
  type RunnerMessage,
} from '@tawny/domain/studio';

import { listenToApp, postToApp } from '../appBridge';
import { isSupported, loadRuntime, receiveAsset } from './loadRuntime';
import { runInFrame } from './runInFrame';
import { prepareWorker, runInWorker } from './runInWorker';
import { SourceSyntaxError } from '../runtimes/script/instrumentScript';

let runController = new AbortController();

async function prepareLanguage(language: DeviceLanguage): Promise<void> {
  if (isSupported(language)) {
    const runtime = await loadRuntime(language);
    if (!isPreviewLanguage(language)) prepareWorker(runtime);
  }
}

async function startRun(runId: number, program: DeviceProgram, signal: AbortSignal): Promise<void> {
  function onEvent(event: RunEvent): void {
    postToApp<RunnerMessage>({ type: 'runEvent', runId, event });
  }

  if (!isSupported(program.language)) {
    onEvent({ type: 'finished', result: { status: 'unsupported' } });
    return;
  }
  try {
    const runtime = await loadRuntime(program.language);
    const runProgram = isPreviewLanguage(program.language) ? runInFrame : runInWorker;
    if (!signal.aborted) runProgram({ program, runtime, signal, onEvent });
  } catch (error) {
    if (error instanceof SourceSyntaxError) {
      onEvent({ type: 'output', blocks: [{ kind: 'stderr', text: String(error) }] });
      onEvent({ type: 'finished', result: { status: 'error', errorLine: error.line } });
    } else {
      onEvent({ type: 'finished', result: { status: 'crashed' } });
    }
  }
}

listenToApp<RunnerCommand>((command) => {
  switch (command.type) {
    case 'prepare':
      // `loadRuntime` caches a failure, which the next run reports as "crashed".
      prepareLanguage(command.language).catch(() => undefined);
      break;
    case 'run':
      runController.abort();
      runController = new AbortController();
      void startRun(command.runId, command.program, runController.signal);
      break;
    case 'clear':
      runController.abort();
      break;
    case 'asset':
      receiveAsset(command.fileName, command.text);
      break;
    case 'ping':
      postToApp<RunnerMessage>({ type: 'pong' });
      break;
  }
});
