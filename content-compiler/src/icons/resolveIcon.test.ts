import { describe, expect, it } from 'vitest';

import { resolveIcon } from './resolveIcon';
import { SourceError } from '../sources/SourceError';

describe('resolveIcon', () => {
  it.each([
    ['red-apple', 32],
    ['game:trilobite', 512],
    ['health:lungs', 48],
  ])('resolves %s from its set', (name, size) => {
    expect(resolveIcon(name)).toEqual({
      body: expect.stringContaining('<path'),
      width: size,
      height: size,
    });
  });

  it.each([
    ['apple', 'red-apple'],
    ['trilobite', 'game:trilobite'],
    ['magnett', 'magnet,'],
  ])('suggests a close match for %s', (name, expected) => {
    expect(() => resolveIcon(name)).toThrow(expected);
  });

  it('rejects the name of an Object property', () => {
    expect(() => resolveIcon('constructor')).toThrow(SourceError);
  });
});
