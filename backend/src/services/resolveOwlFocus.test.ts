import { createCatalogue } from '@tawny/domain/content';
import { buildCataloguePack, buildEstimateTemplate } from '@tawny/domain/testing';
import { generateTask } from '@tawny/domain/training';
import { describe, expect, it } from 'vitest';

import { resolveOwlFocus } from './resolveOwlFocus';

const TEMPLATE = buildEstimateTemplate();
const PACKS = { 'training-physics': { templates: [TEMPLATE] } };
const LIBRARY = {
  catalogue: createCatalogue(buildCataloguePack()),
  readPack: async ({ id }) => PACKS[id],
};

describe('resolveOwlFocus for a training task', () => {
  it('generates the task that the app shows for the same seed', async () => {
    const request = { context: 'lesson', templateId: TEMPLATE.id, seed: 0 };

    const focus = await resolveOwlFocus(LIBRARY, request);

    expect(focus).toEqual({ lessonId: 'speed', task: generateTask(TEMPLATE, 0) });
  });

  it.each([
    ['not_found', { templateId: 'physics-missing', seed: 1 }],
    ['not_found', { templateId: 'alchemy-distance', seed: 1 }],
    ['invalid_request', { templateId: TEMPLATE.id }],
  ])('fails with %s for %j', async (code, reference) => {
    const focus = resolveOwlFocus(LIBRARY, { context: 'lesson', ...reference });

    await expect(focus).rejects.toMatchObject({ code });
  });
});
