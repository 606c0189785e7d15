import {
  appendOutput,
  MAX_OUTPUT_BYTE_COUNT,
  type OutputBlock,
  type RunEvent,
  type RunResult,
  type Table,
  type TextBlock,
} from '@tawny/domain/studio';

const BATCH_INTERVAL_MS = 50;
/** No timer fires while a program computes, so ordinary amounts of output are sent at once. */
const UNBATCHED_WRITE_COUNT = 50;
/** Each change of stream starts a block. This bounds the app's work to merge and draw them. */
const MAX_BLOCK_COUNT = 5000;

// The JavaScript runtime replaces the global with one that keeps its program running.
const setNativeTimeout = setTimeout;

export interface RunReporter {
  writeText(kind: TextBlock['kind'], text: string): void;
  /** Reads `rows` only as far as the output limit allows. */
  writeTable(columns: string[], rows: Iterable<Table['rows'][number]>): void;
  isOutputExceeded(): boolean;
  reportResult(result: RunResult): void;
}

export function createRunReporter(postEvent: (event: RunEvent) => void): RunReporter {
  const encoder = new TextEncoder();
  let freeBytes = new Uint8Array(MAX_OUTPUT_BYTE_COUNT);
  let isExceeded = false;
  let pendingBlocks: OutputBlock[] = [];
  let lastKind: OutputBlock['kind'] | undefined;
  let blockCount = 0;
  let writeCount = 0;
  let lastFlushMs = 0;

  /** Returns the whole characters of `text` that fit in the limit, and counts them. */
  function reserveText(text: string): string {
    const { read, written } = encoder.encodeInto(text, freeBytes);
    freeBytes = freeBytes.subarray(written);
    isExceeded ||= read < text.length;
    return text.slice(0, read);
  }

  function flushOutput(): void {
    if (pendingBlocks.length > 0) postEvent({ type: 'output', blocks: pendingBlocks });
    pendingBlocks = [];
    lastFlushMs = performance.now();
  }

  function queueBlock(block: OutputBlock): void {
    if (pendingBlocks.length === 0) setNativeTimeout(flushOutput, BATCH_INTERVAL_MS);
    pendingBlocks = appendOutput(pendingBlocks, block);
    if (block.kind !== lastKind) blockCount += 1;
    isExceeded ||= blockCount >= MAX_BLOCK_COUNT;
    lastKind = block.kind;
    writeCount += 1;
    const isBatchDue = performance.now() - lastFlushMs >= BATCH_INTERVAL_MS;
    if (isBatchDue || writeCount <= UNBATCHED_WRITE_COUNT) flushOutput();
  }

  return {
    writeText(kind, text) {
      if (!isExceeded && text !== '') queueBlock({ kind, text: reserveText(text) });
    },
    writeTable(columns, rows) {
      const fittingRows: Table['rows'] = [];
      for (const row of rows) {
        reserveText(JSON.stringify(row));
        if (isExceeded) break;
        fittingRows.push(row);
      }
      queueBlock({ kind: 'table', columns, rows: fittingRows });
    },
    isOutputExceeded: () => isExceeded,
    reportResult(result) {
      flushOutput();
      postEvent({ type: 'finished', result });
    },
  };
}
