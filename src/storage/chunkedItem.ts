import type { KeyValueStore } from '../services/AppServices';

/** In UTF-16 code units, of up to three UTF-8 bytes each. Android cannot read a row of 2 MB. */
export const MAX_CHUNK_LENGTH = 500_000;
/** The value of a key whose text is in chunks: "chunks:<slot>:<count>". */
const HEADER_PATTERN = /^chunks:([01]):(\d{1,3})$/;
const HIGH_SURROGATE_PATTERN = /[\ud800-\udbff]/;

export interface ChunkedItem {
  readText(): Promise<string | null>;
  writeText(text: string): Promise<void>;
  removeText(): Promise<void>;
}

/** Never splits a surrogate pair, whose halves would not survive conversion to UTF-8. */
function splitText(text: string): string[] {
  if (text.length <= MAX_CHUNK_LENGTH) {
    return [text];
  }
  const splitsPair = HIGH_SURROGATE_PATTERN.test(text.charAt(MAX_CHUNK_LENGTH - 1));
  const length = splitsPair ? MAX_CHUNK_LENGTH - 1 : MAX_CHUNK_LENGTH;
  return [text.slice(0, length), ...splitText(text.slice(length))];
}

/**
 * Stores text of any length. Long text goes to the unused one of two chunk slots, and `key` switches
 * to that slot last, so an interrupted write leaves the previous text intact. Call `readText` before
 * the first write to an existing key, and never overlap two writes.
 */
export function openChunkedItem(keyValueStore: KeyValueStore, key: string): ChunkedItem {
  let activeSlot = 0;
  let activeChunkCount = 0;

  function getChunkKey(slot: number, index: number): string {
    return `${key}.chunk.${slot}.${index}`;
  }

  function listActiveKeys(): string[] {
    return Array.from({ length: activeChunkCount }, (_, index) => getChunkKey(activeSlot, index));
  }

  async function switchSlot(chunkCount: number): Promise<void> {
    const obsoleteKeys = listActiveKeys();
    activeSlot = 1 - activeSlot;
    activeChunkCount = chunkCount;
    await Promise.all(obsoleteKeys.map((chunkKey) => keyValueStore.removeItem(chunkKey)));
  }

  return {
    async readText() {
      const text = await keyValueStore.getItem(key);
      const header = text?.match(HEADER_PATTERN);
      if (!header) {
        return text;
      }
      activeSlot = Number(header[1]);
      activeChunkCount = Number(header[2]);
      const chunks = listActiveKeys().map((chunkKey) => keyValueStore.getItem(chunkKey));
      return (await Promise.all(chunks)).join('');
    },

    async writeText(text) {
      const slot = 1 - activeSlot;
      const chunks = text.length > MAX_CHUNK_LENGTH ? splitText(text) : [];
      for (const [index, chunk] of chunks.entries()) {
        await keyValueStore.setItem(getChunkKey(slot, index), chunk);
      }
      await keyValueStore.setItem(
        key,
        chunks.length > 0 ? `chunks:${slot}:${chunks.length}` : text,
      );
      await switchSlot(chunks.length);
    },

    async removeText() {
      await keyValueStore.removeItem(key);
      await switchSlot(0);
    },
  };
}
