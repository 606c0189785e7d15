import { createStore } from 'zustand';
import type { StoreApi } from 'zustand';

import { openChunkedItem } from './chunkedItem';
import type { ChunkedItem } from './chunkedItem';
import { reportWriteFailure, reportWriteSuccess } from './storageHealth';
import type { StorageHealth } from './storageHealth';
import { deserializeState, serializeState } from './storeFormat';
import type { StoreDefinition } from './storeFormat';
import type { Clock, KeyValueStore } from '../services/AppServices';

export interface PersistentStore<State> extends Omit<StoreApi<State>, 'setState'> {
  /** Changes the state in memory at once and schedules a write. */
  updateState(update: (state: State) => State): void;
  /** Writes any unsaved state, also after an earlier failure. Resolves to false if that fails. */
  flushWrites(): Promise<boolean>;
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
  item: ChunkedItem,
  { keyValueStore, clock, health }: StoreDependencies,
): Promise<ReadResult<State>> {
  const { key, initialState } = definition;
  let text: string | null = null;
  try {
    text = await item.readText();
    return {
      state: text === null ? initialState : deserializeState(definition, text),
      isWritable: true,
    };
  } catch {
    health.setState({ hasUnreadableData: true });
    const backupItem = openChunkedItem(keyValueStore, `${key}.backup.${clock.getNow().getTime()}`);
    const isWritable = text !== null && (await moveText(item, backupItem, text));
    return { state: initialState, isWritable };
  }
}

async function moveText(source: ChunkedItem, target: ChunkedItem, text: string): Promise<boolean> {
  try {
    await target.writeText(text);
    await source.removeText();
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
  const item = openChunkedItem(keyValueStore, definition.key);
  const { state, isWritable } = await readState(definition, item, dependencies);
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
      await item.writeText(serializeState(definition, currentState));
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
    flushWrites: () => {
      scheduleWrite();
      return writeQueue;
    },
  };
}
