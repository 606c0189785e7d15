import { describe, expect, it } from 'vitest';

import { putRecord } from './recordTable';

describe('putRecord', () => {
  it('stamps a new record with the current time', () => {
    const table = putRecord({}, 'hat', { itemId: 'beanie' }, new Date(5000));

    expect(table).toEqual({ hat: { itemId: 'beanie', updatedAt: 5000 } });
  });

  it('advances updatedAt when the clock has moved backwards', () => {
    const previous = { hat: { itemId: 'crown', updatedAt: 9000 } };

    const table = putRecord(previous, 'hat', { itemId: 'beanie' }, new Date(5000));

    expect(table.hat.updatedAt).toBe(9001);
  });

  it('keeps fields that it does not write', () => {
    const previous = { hat: { itemId: 'crown', color: 'gold', updatedAt: 1 } };

    const table = putRecord(previous, 'hat', { itemId: 'beanie' }, new Date(5000));

    expect(table.hat.color).toBe('gold');
  });
});
