import { describe, expect, it } from 'vitest';

import { createRecordingLogger } from '../testing';
import { createSandboxPool } from './sandboxPool';

/** `spawn` throws synchronously for an argument with a NUL character, as it does on ENOMEM. */
const UNSPAWNABLE_RUNTIME = {
  command: ['\0'],
  readOnlyPaths: [],
  launcher: { path: '/launcher/Launcher.java', source: '' },
  maxAddressSpaceByteCount: 1,
};

describe('refillPool', () => {
  it('logs a spawn failure instead of throwing it', () => {
    const { logger, entries } = createRecordingLogger();
    const pool = createSandboxPool({ java: UNSPAWNABLE_RUNTIME }, 2, logger);

    pool.refillPool();

    expect(entries).toMatchObject([{ msg: 'JVM pool refill failed' }]);
  });
});
