import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { waitForDatabase } from './waitForDatabase';
import { setUpTestDatabase } from '../../backend/src/testing';

const { databaseUrl, startOutage } = setUpTestDatabase();

describe('waitForDatabase', () => {
  it('names the address and the variable once, then resolves when the outage ends', async () => {
    const { host, pathname } = new URL(databaseUrl);
    const { endOutage } = await startOutage();
    const warn = vi.spyOn(console, 'warn').mockImplementation(endOutage);
    onTestFinished(() => warn.mockRestore());

    await waitForDatabase(databaseUrl);

    expect(warn).toHaveBeenCalledExactlyOnceWith(
      expect.stringContaining(`${host}${pathname} (DATABASE_URL)`),
    );
  });
});
