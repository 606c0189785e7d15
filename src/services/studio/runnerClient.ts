import { applyRunEvent, isPreviewLanguage, isRunActive } from '@tawny/domain/studio';
import type {
  DeviceLanguage,
  DeviceProgram,
  Run,
  RunEvent,
  RunnerCommand,
  RunnerMessage,
  RunResult,
} from '@tawny/domain/studio';

const PING_INTERVAL_MS = 1000;
/** Pings are counted instead of time, so that suspending the app causes no timeout. */
const MAX_MISSED_PING_COUNT = 8;
const MAX_MISSED_PING_COUNT_AT_START = 60;

interface RunnerPage {
  /** The runtime to load as soon as the page is ready. */
  language: DeviceLanguage;
  sendCommand(command: RunnerCommand): void;
  readAssetText(fileName: string): Promise<string>;
  /** Replaces the WebView, which ends its workers. */
  remountPage(): void;
  terminateRenderer(): void;
}

export interface RunnerClient {
  /** Resolves at the run's first result. A live preview can call `onChange` after that. */
  startRun(program: DeviceProgram, onChange?: (run: Run) => void): Promise<Run>;
  /** Stops an active run or removes a live preview. */
  stopRun(): void;
  handleMessage(message: RunnerMessage): void;
  handleCrash(): void;
}

interface Execution {
  command: Extract<RunnerCommand, { type: 'run' }>;
  run: Run;
  watchdog: ReturnType<typeof setInterval>;
  onChange(run: Run): void;
}

/** The app's side of the runner page: it serves the page's assets and replaces a frozen page. */
export function createRunnerClient(page: RunnerPage): RunnerClient {
  let isPageReady = false;
  let runCount = 0;
  let missedPingCount = 0;
  let execution: Execution | undefined;

  function releaseExecution(): void {
    clearInterval(execution?.watchdog);
    execution = undefined;
  }

  function applyEvent(event: RunEvent): void {
    if (!execution) return;
    execution.run = applyRunEvent(execution.run, event);
    execution.onChange(execution.run);
    if (event.type === 'finished' && !isPreviewLanguage(execution.command.program.language)) {
      releaseExecution();
    }
  }

  function restartPage(status: RunResult['status']): void {
    applyEvent({ type: 'finished', result: { status } });
    releaseExecution();
    isPageReady = false;
    page.remountPage();
  }

  /** A preview runs on the renderer's main thread, which replacing the page does not interrupt. */
  function abortRun(status: RunResult['status']): void {
    restartPage(status);
    if (isPreviewLanguage(page.language)) page.terminateRenderer();
  }

  function checkPage(): void {
    missedPingCount += 1;
    const isStarting = execution?.run.status === 'starting';
    if (missedPingCount > (isStarting ? MAX_MISSED_PING_COUNT_AT_START : MAX_MISSED_PING_COUNT)) {
      abortRun(isStarting ? 'crashed' : 'timeout');
    } else if (isPageReady && !isStarting) {
      page.sendCommand({ type: 'ping' });
    }
  }

  function stopRun(): void {
    if (!execution) return;
    // One ping may be in transit, so only a second shows that a live preview has frozen.
    if (isRunActive(execution.run) || missedPingCount > 1) {
      abortRun('stopped');
    } else {
      releaseExecution();
      page.sendCommand({ type: 'clear' });
    }
  }

  function startRun(program: DeviceProgram, onChange?: (run: Run) => void): Promise<Run> {
    stopRun();
    runCount += 1;
    missedPingCount = 0;
    return new Promise((resolve) => {
      execution = {
        command: { type: 'run', runId: runCount, program },
        run: { status: 'starting', output: [] },
        watchdog: setInterval(checkPage, PING_INTERVAL_MS),
        onChange(run) {
          onChange?.(run);
          if (!isRunActive(run)) resolve(run);
        },
      };
      execution.onChange(execution.run);
      if (isPageReady) page.sendCommand(execution.command);
    });
  }

  async function sendAsset(fileName: string): Promise<void> {
    const text = await page.readAssetText(fileName).catch(() => undefined);
    page.sendCommand({ type: 'asset', fileName, text });
  }

  function handleRunEvent(event: RunEvent): void {
    if (event.type === 'finished' && event.result.status === 'crashed') {
      restartPage('crashed');
    } else {
      applyEvent(event);
    }
  }

  function handleMessage(message: RunnerMessage): void {
    missedPingCount = 0;
    switch (message.type) {
      case 'ready':
        isPageReady = true;
        page.sendCommand(execution?.command ?? { type: 'prepare', language: page.language });
        break;
      case 'readAsset':
        void sendAsset(message.fileName);
        break;
      case 'runEvent':
        if (message.runId === execution?.command.runId) handleRunEvent(message.event);
        break;
      case 'workerUnresponsive':
        restartPage('timeout');
        break;
    }
  }

  function handleCrash(): void {
    if (isPageReady) {
      // The system also ends an idle page, for example while the app is in the background.
      restartPage(execution?.run.status === 'running' ? 'outOfMemory' : 'crashed');
    } else {
      // `terminateRenderer` also ends the replacement page, which has received no program yet.
      page.remountPage();
    }
  }

  return { startRun, stopRun, handleMessage, handleCrash };
}
