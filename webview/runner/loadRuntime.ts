import type { DeviceLanguage, RunnerMessage } from '@tawny/domain/studio';

import { postToApp } from '../appBridge';
import type { RuntimeFiles } from '../runtimes/serveRuns';

export interface Runtime {
  script: string;
  scriptUrl: string;
  files: RuntimeFiles;
}

/** The JSON that a runtime's chunks form when they are joined. */
interface RuntimeArchive {
  script: string;
  gzippedWasmBase64?: string;
  libraryBase64?: string;
}

const resolveByFileName = new Map<string, (text: string | undefined) => void>();
const runtimeByLanguage = new Map<DeviceLanguage, Promise<Runtime>>();

async function requestAsset(fileName: string): Promise<string> {
  const text = await new Promise<string | undefined>((resolve) => {
    resolveByFileName.set(fileName, resolve);
    postToApp<RunnerMessage>({ type: 'readAsset', fileName });
  });
  if (text === undefined) {
    throw new Error(`the app could not read fileName "${fileName}"`);
  }
  return text;
}

export function receiveAsset(fileName: string, text: string | undefined): void {
  resolveByFileName.get(fileName)?.(text);
  resolveByFileName.delete(fileName);
}

function decodeBase64(text: string): Uint8Array<ArrayBuffer> {
  const binaryText = atob(text);
  const bytes = new Uint8Array(binaryText.length);
  for (let index = 0; index < bytes.length; index += 1) {
    bytes[index] = binaryText.charCodeAt(index);
  }
  return bytes;
}

async function compileWasm(gzippedWasmBase64: string): Promise<WebAssembly.Module> {
  const { body } = new Response(decodeBase64(gzippedWasmBase64));
  const wasmStream = body?.pipeThrough(new DecompressionStream('gzip'));
  return WebAssembly.compile(await new Response(wasmStream).arrayBuffer());
}

async function readRuntime(language: DeviceLanguage): Promise<Runtime> {
  // One chunk at a time, so that the app never holds a whole runtime in memory.
  let archiveText = '';
  for (let index = 0; index < (CHUNK_COUNT_BY_LANGUAGE[language] ?? 0); index += 1) {
    archiveText += await requestAsset(`${language}-${index}.pack`);
  }
  const { script, gzippedWasmBase64, libraryBase64 }: RuntimeArchive = JSON.parse(archiveText);
  return {
    script,
    scriptUrl: URL.createObjectURL(new Blob([script], { type: 'text/javascript' })),
    files: {
      wasmModule: gzippedWasmBase64 ? await compileWasm(gzippedWasmBase64) : undefined,
      library: libraryBase64 ? decodeBase64(libraryBase64) : undefined,
    },
  };
}

export function loadRuntime(language: DeviceLanguage): Promise<Runtime> {
  const runtime = runtimeByLanguage.get(language) ?? readRuntime(language);
  runtimeByLanguage.set(language, runtime);
  return runtime;
}

/** Lockdown Mode on iOS removes WebAssembly. */
export function isSupported(language: DeviceLanguage): boolean {
  return 'WebAssembly' in window || (language !== 'python' && language !== 'sql');
}
