import type { RuntimeFiles } from './serveRuns';

const MAX_MEMORY_BYTE_COUNT = 256 * 1024 * 1024;
const WASM_PAGE_BYTE_COUNT = 65_536;

/** Both runtimes declare a maximum of gigabytes, for which a phone would end the whole WebView. */
function limitMemoryGrowth(): void {
  const { grow } = WebAssembly.Memory.prototype;
  WebAssembly.Memory.prototype.grow = function (pageCount: number): number {
    const byteCount = this.buffer.byteLength + pageCount * WASM_PAGE_BYTE_COUNT;
    if (byteCount > MAX_MEMORY_BYTE_COUNT) {
      throw new RangeError(`byteCount ${byteCount} exceeds ${MAX_MEMORY_BYTE_COUNT}`);
    }
    return grow.call(this, pageCount);
  };
}

/**
 * Answers an Emscripten loader's downloads from memory. It fetches the library and the WebAssembly
 * binary, whose response goes unread because the page has compiled the module already.
 */
export function installWasmFiles({ wasmModule, library }: RuntimeFiles): void {
  if (!wasmModule) {
    throw new TypeError('files.wasmModule is undefined, expected a WebAssembly.Module');
  }
  self.fetch = async () => new Response(library);
  WebAssembly.instantiateStreaming = async (_response, imports) => ({
    module: wasmModule,
    instance: await WebAssembly.instantiate(wasmModule, imports),
  });
  limitMemoryGrowth();
}
