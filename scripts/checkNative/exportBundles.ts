import { existsSync, mkdirSync, readFileSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { z } from 'zod';

import { runCommand } from './runCommand';

const PLATFORMS = ['ios', 'android'] as const;
const FONT_TYPES = ['ttf', 'otf'];
const PLACEHOLDER_API_BASE_URL = 'https://api.tawny.invalid';
/** Metro caches inlined variables, so a real build must not share a cache with the placeholder. */
const METRO_CACHE_DIRECTORY = path.join(tmpdir(), 'tawny-check-native-cache');
/** The hermes-compiler package has no binary for Linux on Arm. */
const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');

const metadataSchema = z.object({
  fileMetadata: z.record(z.enum(PLATFORMS), z.object({ bundle: z.string() })),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });
const assetMapSchema = z.record(
  z.string(),
  z.object({ name: z.string(), type: z.string(), fileSystemLocation: z.string() }),
);

export interface Bundle {
  platform: string;
  format: 'Hermes bytecode' | 'JavaScript';
  byteCount: number;
  /** Every module in the source map, relative to the repository root. */
  sourcePaths: string[];
}

export interface AppExport {
  bundles: Bundle[];
  /** Relative to the repository root, without the extension. */
  assetPaths: string[];
  /** File names without the extension, such as `Nunito_700Bold`. */
  fontNames: string[];
  /** The concatenated source of the bundled modules outside node_modules. */
  appSource: string;
}

function readJson<Value>(schema: z.ZodType<Value>, filePath: string): Value {
  return schema.parse(JSON.parse(readFileSync(filePath, 'utf8')));
}

function readBundle(platform: string, bundlePath: string): Bundle {
  const { sources } = readJson(sourceMapSchema, `${bundlePath}.map`);
  return {
    platform,
    format: bundlePath.endsWith('.hbc') ? 'Hermes bytecode' : 'JavaScript',
    byteCount: statSync(bundlePath).size,
    sourcePaths: sources.map((source) => source.replace(/^\//, '')),
  };
}

function readAppSource(bundles: Bundle[]): string {
  const sourcePaths = new Set(bundles.flatMap((bundle) => bundle.sourcePaths));
  // Metro's virtual modules have no file.
  return [...sourcePaths]
    .filter((sourcePath) => !sourcePath.includes('node_modules/') && existsSync(sourcePath))
    .map((sourcePath) => readFileSync(sourcePath, 'utf8'))
    .join('\n');
}

/** Exports the production entry point for both platforms. */
export function exportBundles(outputDirectory: string): AppExport {
  mkdirSync(METRO_CACHE_DIRECTORY, { recursive: true });
  runCommand(
    'expo',
    [
      'export',
      ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
      ...['--output-dir', outputDirectory, '--source-maps', '--dump-assetmap'],
      ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
    ],
    {
      environment: {
        EXPO_PUBLIC_API_BASE_URL: PLACEHOLDER_API_BASE_URL,
        TMPDIR: METRO_CACHE_DIRECTORY,
      },
    },
  );

  const { fileMetadata } = readJson(metadataSchema, path.join(outputDirectory, 'metadata.json'));
  const bundles = PLATFORMS.map((platform) =>
    readBundle(platform, path.join(outputDirectory, fileMetadata[platform].bundle)),
  );
  const assetMap = readJson(assetMapSchema, path.join(outputDirectory, 'assetmap.json'));
  const fontNames = Object.values(assetMap)
    .filter(({ type }) => FONT_TYPES.includes(type))
    .map(({ name }) => name);
  const assetPaths = Object.values(assetMap).map(({ fileSystemLocation, name }) =>
    path.relative('.', path.join(fileSystemLocation, name)),
  );
  return { bundles, assetPaths, fontNames, appSource: readAppSource(bundles) };
}
