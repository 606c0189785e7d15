import { describe, expect, it } from 'vitest';

import { mergePermissions } from './androidProject';

function buildManifest(name, { element = 'uses-permission', mergeRule = 'merge' } = {}) {
  return { manifest: { [element]: [{ $: { 'android:name': name, 'tools:node': mergeRule } }] } };
}

describe('mergePermissions', () => {
  it.each(['uses-permission', 'uses-permission-sdk-23'])("adds a library's <%s>", (element) => {
    const libraryManifest = buildManifest('CAMERA', { element });

    const permissions = mergePermissions(buildManifest('INTERNET'), [libraryManifest]);

    expect(permissions).toEqual(['INTERNET', 'CAMERA']);
  });

  it("omits a library's permission that the app removes", () => {
    const appManifest = buildManifest('CAMERA', { mergeRule: 'remove' });

    expect(mergePermissions(appManifest, [buildManifest('CAMERA')])).toEqual([]);
  });

  it("keeps the app's permission when a library removes it", () => {
    const libraryManifest = buildManifest('CAMERA', { mergeRule: 'remove' });

    expect(mergePermissions(buildManifest('CAMERA'), [libraryManifest])).toEqual(['CAMERA']);
  });
});
