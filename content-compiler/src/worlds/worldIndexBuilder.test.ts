import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { worldIndexBuilder } from './worldIndexBuilder';
import { createContentFixture } from '../testing/contentFixture';
import { runBuilder } from '../testing/runBuilder';

function buildWorldSource({
  order = 1,
  lessonId = 'lesson-1',
  svg = '<glow x="160" y="120"/>',
} = {}) {
  return [
    `lessons: [${lessonId}]`,
    `cover: { background: ['#000000', '#000000'], svg: '${svg}' }`,
    `order: ${order}`,
    'title: Title\nkind: sky\ngroup: Space\nblurb: Blurb\nabout: About.',
  ].join('\n');
}

function buildWorlds(files) {
  return runBuilder(worldIndexBuilder, createContentFixture(files));
}

describe('worldIndexBuilder', () => {
  it('lists the worlds by their order', async () => {
    const { packById } = await buildWorlds({
      'worlds/alpha.yaml': buildWorldSource({ order: 10 }),
      'worlds/beta.yaml': buildWorldSource({ order: 2 }),
    });

    expect(packById.worlds.worlds.map(({ id }) => id)).toEqual(['beta', 'alpha']);
  });

  it('rasterises the cover into a pack of its own', async () => {
    const svg = '<glow x="160" y="120" r="160" color="#FF0000"/>';

    const { packById } = await buildWorlds({ 'worlds/alpha.yaml': buildWorldSource({ svg }) });

    const bytes = Buffer.from(packById['world-cover-alpha'].imageUri.split(',')[1], 'base64');
    const [red, green] = (await sharp(bytes).stats()).channels;
    expect(red.max - green.max).toBeGreaterThan(200);
  });

  it.each([
    ['an unknown lesson', { lessonId: 'missing' }, 1, 'no lesson has the id "missing"'],
    ['an unknown icon', { svg: '<icon name="rockit"/>' }, 2, 'unknown icon "rockit"'],
    ['an invalid attribute', { svg: '<glow r="wide"/>' }, 2, '<glow r>'],
    ['malformed markup', { svg: '<g>' }, 2, 'invalid XML'],
  ])('reports %s at its line', async (_, fields, line, message) => {
    const { diagnostics } = await buildWorlds({ 'worlds/alpha.yaml': buildWorldSource(fields) });

    expect(diagnostics).toEqual([
      { file: 'worlds/alpha.yaml', line, message: expect.stringContaining(message) },
    ]);
  });
});
