import { MAX_CHUNK_LENGTH, openChunkedItem } from './chunkedItem';
import { createFakeKeyValueStore } from '../../dev/keyValueStore.fake';

const ANDROID_ROW_BYTE_LIMIT = 2_000_000;
const LONG_TEXT = '€'.repeat(2.5 * MAX_CHUNK_LENGTH);

async function createStoreWithText(text) {
  const keyValueStore = createFakeKeyValueStore();
  await openChunkedItem(keyValueStore, 'key').writeText(text);
  return keyValueStore;
}

async function replaceText(keyValueStore, text) {
  const item = openChunkedItem(keyValueStore, 'key');
  await item.readText();
  await item.writeText(text);
}

describe('openChunkedItem', () => {
  it.each([0, MAX_CHUNK_LENGTH, MAX_CHUNK_LENGTH + 1, 3 * MAX_CHUNK_LENGTH])(
    'reads back %i characters',
    async (length) => {
      const text = ''.padEnd(length, 'abcdefg');
      const keyValueStore = await createStoreWithText(text);

      expect(await openChunkedItem(keyValueStore, 'key').readText()).toBe(text);
    },
  );

  it('keeps every row within the Android limit', async () => {
    const { items } = await createStoreWithText(LONG_TEXT);

    const byteCounts = [...items.values()].map((value) => Buffer.byteLength(value));
    expect(Math.max(...byteCounts)).toBeLessThan(ANDROID_ROW_BYTE_LIMIT);
  });

  it('keeps a surrogate pair at a chunk boundary in one row', async () => {
    const { items } = await createStoreWithText(`${'a'.repeat(MAX_CHUNK_LENGTH - 1)}🦉`);

    expect([...items.values()]).toContain('🦉');
  });

  it('keeps the previous text when storage fills up after the first chunk', async () => {
    const keyValueStore = await createStoreWithText(LONG_TEXT);
    jest.spyOn(keyValueStore, 'setItem').mockImplementationOnce(async (key, value) => {
      keyValueStore.items.set(key, value);
      keyValueStore.isFull = true;
    });

    await expect(replaceText(keyValueStore, 'a'.repeat(LONG_TEXT.length))).rejects.toThrow('full');

    expect(await openChunkedItem(keyValueStore, 'key').readText()).toBe(LONG_TEXT);
  });

  it('removes the chunks of the text that it replaces', async () => {
    const keyValueStore = await createStoreWithText(LONG_TEXT);

    await replaceText(keyValueStore, `${LONG_TEXT}!`);
    await replaceText(keyValueStore, 'short');

    expect([...keyValueStore.items]).toEqual([['key', 'short']]);
  });
});
