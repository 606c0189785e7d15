import { describe, expect, it } from 'vitest';

import { composeScene } from './scene';

const ARTWORK = {
  sky: { body: '<linearGradient id="a"/><rect fill="url(#a)"/>', width: 900, height: 300 },
  owl: { body: '<clipPath id="a"/><path fill="currentColor"/>', width: 32, height: 32 },
};
const SCENE = { layers: ['sky'], icons: ['owl'], iconColor: '#123456' };

describe('composeScene', () => {
  it('keeps the equal ids of two artworks distinct', () => {
    expect(composeScene(SCENE, ARTWORK, 'post').match(/post-\d-a/g)).toEqual([
      'post-0-a',
      'post-0-a',
      'post-1-a',
    ]);
  });

  it('draws a monochrome icon in iconColor', () => {
    expect(composeScene(SCENE, ARTWORK, 'post')).toContain('<path fill="#123456"/>');
  });
});
