import { buildSync } from 'esbuild';
import { describe, expect, it } from 'vitest';

import { creditsBuilder } from './creditsBuilder';
import { REPOSITORY_DIRECTORY } from '../cache/lockfile';
import { buildPublishedScene } from '../testing/runBuilder';

const { packs } = await buildPublishedScene(creditsBuilder);
const credits = packs[0].sections.flatMap((section) => section.credits);
const textByName = new Map(credits.map(({ name, paragraphs }) => [name, paragraphs.join('\n')]));

function listWebViewPackages() {
  const { metafile } = buildSync({
    absWorkingDir: REPOSITORY_DIRECTORY,
    entryPoints: ['webview/**/main.ts'],
    outdir: 'unused',
    loader: { '.py': 'empty', '.css': 'empty' },
    alias: { '@tawny/domain': './domain/src' },
    packages: 'external',
    format: 'esm',
    bundle: true,
    metafile: true,
    write: false,
  });
  const imports = Object.values(metafile.outputs).flatMap((output) => output.imports);
  return [...new Set(imports.map(({ path }) => path.match(/^(@[^/]+\/)?[^/]+/)[0]))].sort();
}

describe('the published credits', () => {
  it.each([
    ['Stars and constellations', 'Copyright (c) 2015, Olaf Frohn'],
    ['Nunito', 'SIL OPEN FONT LICENSE'],
    ['react-native', 'Meta Platforms'],
    ['dequal', 'Luke Edwards'],
  ])('quote the licence file of %s', (name, expectedText) => {
    expect(textByName.get(name)).toContain(expectedText);
  });

  it('name the author of a package that has no licence file', () => {
    expect(textByName.get('astronomy-engine')).toContain('Copyright (c) Donald Cross');
  });

  it('have no empty text and no placeholder for a copyright holder', () => {
    const incompleteEntries = [...textByName].filter(([, text]) =>
      /^$|<copyright holders>/.test(text),
    );

    expect(incompleteEntries).toEqual([]);
  });

  it('list every WebView package, except the two runtimes that have entries of their own', () => {
    const unlistedNames = listWebViewPackages().filter((name) => !textByName.has(name));

    expect(unlistedNames).toEqual(['@sqlite.org/sqlite-wasm', 'pyodide']);
  });
});
