import { createStore } from 'zustand';
import type { StoreApi } from 'zustand';

interface StorageHealthState {
  /** True when stored data could not be read at start-up, until the learner dismisses the notice. */
  hasUnreadableData: boolean;
  /** A function that repeats the write, for each key whose last write failed. */
  retryByKey: Record<string, () => void>;
}

export type StorageHealth = StoreApi<StorageHealthState>;

export function createStorageHealth(): StorageHealth {
  return createStore<StorageHealthState>(() => ({ hasUnreadableData: false, retryByKey: {} }));
}

export function reportWriteFailure(health: StorageHealth, key: string, retry: () => void): void {
  health.setState(({ retryByKey }) => ({ retryByKey: { ...retryByKey, [key]: retry } }));
}

export function reportWriteSuccess(health: StorageHealth, key: string): void {
  const { [key]: retry, ...retryByKey } = health.getState().retryByKey;
  if (retry) {
    health.setState({ retryByKey });
  }
}
