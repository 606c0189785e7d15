import { createStore } from 'zustand';
import type { StoreApi } from 'zustand';

import { reportWriteFailure, reportWriteSuccess } from './storageHealth';
import type { StorageHealth } from './storageHealth';
import { deserializeState, serializeState } from './storeFormat';
import type { StoreDefinition } from './storeFormat';
import type { Clock, KeyValueStore } from '../services/AppServices';

export interface PersistentStore<State> extends Omit<StoreApi<State>, 'setState'> {
  /** Changes the state in memory at once and schedules a write. */
  updateState(update: (state: State) => State): void;
  /** Waits for scheduled writes. Resolves to false if the last one failed. */
  waitForWrites(): Promise<boolean>;
}

export interface StoreDependencies {
  keyValueStore: KeyValueStore;
  clock: Clock;
  health: StorageHealth;
}

interface ReadResult<State> {
  state: State;
  /** False while the key holds unreadable data that has no backup. */
  isWritable: boolean;
}

async function readState<State>(
  definition: StoreDefinition<State>,
  { keyValueStore, clock, health }: StoreDependencies,
): Promise<ReadResult<State>> {
  const { key, initialState } = definition;
  let text: string | null = null;
  try {
    text = await keyValueStore.getItem(key);
    return {
      state: text === null ? initialState : deserializeState(definition, text),
      isWritable: true,
    };
  } catch {
    health.setState({ hasUnreadableData: true });
    const backupKey = `${key}.backup.${clock.getNow().getTime()}`;
    const isWritable = text !== null && (await moveItem(keyValueStore, key, backupKey, text));
    return { state: initialState, isWritable };
  }
}

async function moveItem(
  keyValueStore: KeyValueStore,
  sourceKey: string,
  targetKey: string,
  text: string,
): Promise<boolean> {
  try {
    await keyValueStore.setItem(targetKey, text);
    await keyValueStore.removeItem(sourceKey);
    return true;
  } catch {
    return false;
  }
}

/** Never rejects: read and write failures are reported to `dependencies.health`. */
export async function loadStore<State>(
  definition: StoreDefinition<State>,
  dependencies: StoreDependencies,
): Promise<PersistentStore<State>> {
  const { keyValueStore, health } = dependencies;
  const { state, isWritable } = await readState(definition, dependencies);
  const { setState, ...store } = createStore<State>(() => state);
  let writtenState = state;
  let writeQueue = Promise.resolve(true);

  async function writeState(): Promise<boolean> {
    const currentState = store.getState();
    if (currentState === writtenState) {
      return true;
    }
    try {
      if (!isWritable) {
        throw new Error(`key "${definition.key}" holds unreadable data that has no backup`);
      }
      await keyValueStore.setItem(definition.key, serializeState(definition, currentState));
    } catch {
      reportWriteFailure(health, definition.key, scheduleWrite);
      return false;
    }
    writtenState = currentState;
    reportWriteSuccess(health, definition.key);
    return true;
  }

  function scheduleWrite(): void {
    writeQueue = writeQueue.then(writeState);
  }

  store.subscribe(scheduleWrite);
  return {
    ...store,
    updateState: (update) => setState(update, true),
    waitForWrites: () => writeQueue,
  };
}
