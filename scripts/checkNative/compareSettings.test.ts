import { describe, expect, it } from 'vitest';

import { compareSettings } from './compareSettings';

describe('compareSettings', () => {
  it('ignores the order of a list', () => {
    const actual = { permissions: ['INTERNET', 'VIBRATE'] };
    const expected = { permissions: ['VIBRATE', 'INTERNET'] };

    expect(compareSettings('android', actual, expected)).toEqual([]);
  });

  it.each([
    [['CAMERA'], [], 'unexpected CAMERA'],
    [[], ['INTERNET'], 'missing INTERNET'],
    [undefined, false, 'found undefined, expected false'],
    ['portrait', undefined, 'found "portrait", expected undefined'],
  ])('reports %j where %j is expected', (actual, expected, expectedMessage) => {
    const problems = compareSettings('android', { setting: actual }, { setting: expected });

    expect(problems).toEqual([`android setting: ${expectedMessage}`]);
  });
});
