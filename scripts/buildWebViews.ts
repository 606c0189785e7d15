import { mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import type { DeviceLanguage } from '@tawny/domain/studio';
import { buildSync } from 'esbuild';
import { loadPyodide } from 'pyodide';

import { NONCE_PLACEHOLDER } from '../src/services/studio/pageProtocol';

const SOURCE_DIRECTORY = path.join(__dirname, '../webview');
const OUTPUT_DIRECTORY = path.join(SOURCE_DIRECTORY, 'dist');
const CHUNK_LENGTH = 1_000_000;

const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "script-src 'unsafe-inline' 'unsafe-eval' blob: data:",
  'worker-src blob:',
  "style-src 'unsafe-inline'",
  'img-src data:',
  'font-src data:',
  "form-action 'none'",
  "base-uri 'none'",
].join('; ');

interface RuntimeBinaries {
  gzippedWasmBase64?: string;
  libraryBase64?: string;
}

function readPackageFile(specifier: string): Buffer {
  return readFileSync(require.resolve(specifier));
}

/** Decompressing a byte in the page takes much less time than sending it there by message. */
function compressPackageFile(specifier: string): string {
  return gzipSync(readPackageFile(specifier)).toString('base64');
}

/** The npm package has only source files, and compiling them is more than half of a worker's boot. */
async function compilePythonLibrary(): Promise<string> {
  const pyodide = await loadPyodide();
  pyodide.runPython(readFileSync(path.join(__dirname, 'compile_python_library.py'), 'utf8'));
  return pyodide.runPython('compile_library()');
}

async function buildBinaries(): Promise<Record<DeviceLanguage, RuntimeBinaries>> {
  return {
    python: {
      gzippedWasmBase64: compressPackageFile('pyodide/pyodide.asm.wasm'),
      libraryBase64: await compilePythonLibrary(),
    },
    sql: { gzippedWasmBase64: compressPackageFile('@sqlite.org/sqlite-wasm/sqlite3.wasm') },
    javascript: {},
    html: {},
    react: {},
  };
}

function bundleEntryPoint(
  directoryName: string,
  define: Record<string, string> = {},
): { script: string; style: string } {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(SOURCE_DIRECTORY, directoryName, 'main.ts')],
    outdir: OUTPUT_DIRECTORY,
    write: false,
    bundle: true,
    minify: true,
    target: ['safari16.4', 'chrome100'],
    loader: { '.py': 'text', '.ttf': 'dataurl' },
    // Pyodide imports these only under Node.js.
    external: ['node:*', 'ws'],
    define: {
      // React's production build replaces its error messages with numbers.
      'process.env.NODE_ENV': '"development"',
      // A classic worker has no import.meta, from which SQLite derives the URL of its binary.
      'import.meta.url': '"memory://runtime/"',
      ...define,
    },
  });
  const getText = (extension: string): string =>
    outputFiles.find((file) => file.path.endsWith(extension))?.text ?? '';
  return { script: getText('.js'), style: getText('.css') };
}

function buildRuntimeChunks(language: string, binaries: RuntimeBinaries): string[] {
  // loadPyodide downloads this script unless it has run already.
  const prelude = language === 'python' ? readPackageFile('pyodide/pyodide.asm.js').toString() : '';
  const archive = JSON.stringify({
    script: prelude + bundleEntryPoint(`runtimes/${language}`).script,
    ...binaries,
  });
  return Array.from({ length: Math.ceil(archive.length / CHUNK_LENGTH) }, (_value, index) =>
    archive.slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH),
  );
}

function buildPage(directoryName: string, define?: Record<string, string>): string {
  const { script, style } = bundleEntryPoint(directoryName, define);
  return `<!doctype html>
<html lang="en" data-nonce="${NONCE_PLACEHOLDER}">
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
<title>Code ${directoryName}</title>
<style>${style}</style>
<body><script>${script.replaceAll('<!--', '\\x3C!--')}</script></body>
</html>`;
}

async function main(): Promise<void> {
  const textByFileName = new Map<string, string>();
  const chunkCounts: Record<string, number> = {};
  for (const [language, binaries] of Object.entries(await buildBinaries())) {
    const chunks = buildRuntimeChunks(language, binaries);
    chunks.forEach((chunk, index) => textByFileName.set(`${language}-${index}.pack`, chunk));
    chunkCounts[language] = chunks.length;
  }
  const runnerDefinitions = { CHUNK_COUNT_BY_LANGUAGE: JSON.stringify(chunkCounts) };
  textByFileName.set('runner.html', buildPage('runner', runnerDefinitions));
  textByFileName.set('editor.html', buildPage('editor'));

  // A running Metro fails on a missing directory, so only stale files are removed.
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const fileName of readdirSync(OUTPUT_DIRECTORY)) {
    if (!textByFileName.has(fileName)) rmSync(path.join(OUTPUT_DIRECTORY, fileName));
  }
  for (const [fileName, text] of textByFileName) {
    writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), text);
  }
}

void main();
