import { createSvgDocument } from '@tawny/domain/figures';
import { buildInteractiveFigure } from '@tawny/domain/testing';
import { describe, expect, it } from 'vitest';

import { createPanels } from './createPanels';
import { paginatePanels, renderSheet } from './renderSheet';
import { compileExtraStep } from '../testing/contentFixture';

const PNG_WIDTH_OFFSET = 16;
const PNG_HEIGHT_OFFSET = 20;

describe('createPanels', () => {
  it('shows a reused figure once, labelled by lesson and step', async () => {
    const { lesson } = await compileExtraStep('{ text: Again., figure: ball }');

    expect(createPanels(lesson)).toMatchObject([{ labels: ['lesson-1 / ball'] }]);
  });

  it("shows a figure's caption", () => {
    const figure = { ...buildInteractiveFigure(), caption: 'Not to scale' };

    const [panel] = createPanels({ id: 'lesson', steps: [{ id: 'circle', media: { figure } }] });

    expect(panel.labels).toContain('Caption: Not to scale');
  });

  it('shows an interactive figure at two slider positions', () => {
    const steps = [{ id: 'circle', media: { figure: buildInteractiveFigure() } }];

    const panels = createPanels({ id: 'lesson', steps, glyphs: {} });

    expect(new Set(panels.map(({ layers }) => layers.join())).size).toBe(2);
  });
});

describe('paginatePanels', () => {
  it('starts a new page when the next panel does not fit', () => {
    const panels = Array(5).fill({ labels: [], layers: [], height: 1000 });

    expect(paginatePanels(panels).map((page) => page.length)).toEqual([4, 1]);
  });
});

describe('renderSheet', () => {
  it('renders a translucent shape beside one that extends far outside the figure', async () => {
    const markup =
      '<circle cx="160" cy="3150" r="3000"/><circle cx="100" cy="50" r="20" opacity="0.5"/>';

    const png = await renderSheet([
      { labels: [], layers: [createSvgDocument(markup, 200)], height: 200 },
    ]);

    expect(png.toString('ascii', 1, 4)).toBe('PNG');
  });

  it('lays out many panels on a roughly square sheet', async () => {
    const panels = Array(24).fill({ labels: ['label'], layers: [], height: 200 });

    const png = await renderSheet(panels);

    expect(png.readUInt32BE(PNG_WIDTH_OFFSET) / png.readUInt32BE(PNG_HEIGHT_OFFSET)).toBeCloseTo(
      1,
      0,
    );
  });
});
