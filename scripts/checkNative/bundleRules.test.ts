import { describe, expect, it } from 'vitest';

import { findExportProblems } from './bundleRules';

function buildExport({ assetPaths = [], fontNames = [], appSource = '', ...bundle }) {
  return {
    bundles: [{ platform: 'ios', byteCount: 1000, sourcePaths: ['index.ts'], ...bundle }],
    assetPaths,
    fontNames,
    appSource,
  };
}

describe('findExportProblems', () => {
  it.each(['src/services/device/haptics.ts', 'node_modules/library/dev/testing/index.js'])(
    'accepts the module %s',
    (sourcePath) => {
      const appExport = buildExport({ sourcePaths: ['index.ts', sourcePath] });

      expect(findExportProblems(appExport)).toEqual([]);
    },
  );

  it.each([
    'dev/index.tsx',
    'domain/src/testing/contentFactories.ts',
    'src/services/billing.fake.ts',
    'src/utils/layout.test.ts',
    'node_modules/@testing-library/react-native/build/index.js',
  ])('reports the module %s', (sourcePath) => {
    const appExport = buildExport({ sourcePaths: ['index.ts', sourcePath] });

    expect(findExportProblems(appExport)).toEqual([
      `The ios bundle contains the development module ${sourcePath}`,
    ]);
  });

  it('reports a source map whose paths are not relative to the repository', () => {
    const appExport = buildExport({ sourcePaths: ['home/tawny/index.ts'] });

    expect(findExportProblems(appExport)).toEqual([
      'The ios bundle does not contain the entry point index.ts',
    ]);
  });

  it('reports a bundle of 6 MB', () => {
    expect(findExportProblems(buildExport({ byteCount: 6_000_000 }))).toEqual([
      'The ios bundle has 6000000 bytes, expected fewer than 6000000',
    ]);
  });

  it('reports only the fonts that the app does not name in full', () => {
    const appExport = buildExport({
      fontNames: ['Inter_400Regular', 'Inter_400Regular_Italic'],
      appSource: 'useFonts({ Inter_400Regular_Italic });',
    });

    expect(findExportProblems(appExport)).toEqual([
      'The font Inter_400Regular is bundled, but no app module names it',
    ]);
  });

  it('reports assets whose paths differ only in hyphens', () => {
    const appExport = buildExport({
      assetPaths: ['dist/posts-1-2', 'dist/posts-12', 'dist/posts-2'],
    });

    expect(findExportProblems(appExport)).toEqual([
      'The assets dist/posts-1-2 and dist/posts-12 share the Android resource name dist_posts12',
    ]);
  });
});
