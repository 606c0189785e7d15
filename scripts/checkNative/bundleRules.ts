import { groupItems } from '@tawny/domain/hub';

import type { AppExport, Bundle } from './exportBundles';

const ENTRY_PATH = 'index.ts';
const BUNDLE_BYTE_LIMIT = 6_000_000;

const DEVELOPMENT_SOURCE_PATTERN = /^(dev|e2e|benchmarks)\/|(^|\/)testing\/|\.(test|fake)\./;
const TEST_PACKAGE_PATTERN = /node_modules\/(@testing-library|fast-check|jest-expo|vitest)\//;

function isDevelopmentModule(sourcePath: string): boolean {
  return sourcePath.includes('node_modules/')
    ? TEST_PACKAGE_PATTERN.test(sourcePath)
    : DEVELOPMENT_SOURCE_PATTERN.test(sourcePath);
}

function findBundleProblems({ platform, byteCount, sourcePaths }: Bundle): string[] {
  const problems = sourcePaths
    .filter(isDevelopmentModule)
    .map((sourcePath) => `contains the development module ${sourcePath}`);
  // Also detects a change in the source map's path format, which would disable the patterns.
  if (!sourcePaths.includes(ENTRY_PATH)) {
    problems.push(`does not contain the entry point ${ENTRY_PATH}`);
  }
  if (byteCount >= BUNDLE_BYTE_LIMIT) {
    problems.push(`has ${byteCount} bytes, expected fewer than ${BUNDLE_BYTE_LIMIT}`);
  }
  return problems.map((problem) => `The ${platform} bundle ${problem}`);
}

/** Importing a font package's index bundles all of its fonts, whichever ones the app names. */
function findUnusedFonts({ fontNames, appSource }: AppExport): string[] {
  const sourceWords = new Set(appSource.match(/[\w-]+/g));
  return fontNames
    .filter((fontName) => !sourceWords.has(fontName))
    .map((fontName) => `The font ${fontName} is bundled, but no app module names it`);
}

/** An Android release build stores each asset under a resource name that is derived from its path. */
function findResourceCollisions({ assetPaths }: AppExport): string[] {
  const pathsByResourceName = groupItems([...new Set(assetPaths)], (assetPath) =>
    assetPath.toLowerCase().replaceAll('/', '_').replace(/\W/g, ''),
  );
  return [...pathsByResourceName]
    .filter(([, paths]) => paths.length > 1)
    .map(
      ([name, paths]) =>
        `The assets ${paths.join(' and ')} share the Android resource name ${name}`,
    );
}

export function findExportProblems(appExport: AppExport): string[] {
  return [
    ...appExport.bundles.flatMap(findBundleProblems),
    ...findUnusedFonts(appExport),
    ...findResourceCollisions(appExport),
  ];
}
