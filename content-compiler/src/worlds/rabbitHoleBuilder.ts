import { OFFERED_TOPIC_COUNT, RABBIT_HOLE_PACK } from '@tawny/domain/rabbitHole';
import { z } from 'zod';

import { hexColorSchema } from './artwork/pictureSchema';
import { createSceneBuilder } from './createSceneBuilder';
import { renderScenery } from './scenery/renderScenery';
import { limitCharacters, textSchema } from '../sources/sourceSchemas';

const sourceSchema = z.strictObject({
  starterQuestions: z.array(limitCharacters(40)).length(OFFERED_TOPIC_COUNT),
  fallbackTopics: z
    .array(limitCharacters(40))
    .refine(
      (topics) => new Set(topics).size >= OFFERED_TOPIC_COUNT,
      `expected at least ${OFFERED_TOPIC_COUNT} different topics`,
    ),
  soilColor: hexColorSchema,
  panorama: textSchema,
  backdrop: textSchema,
  rabbit: textSchema,
  ornaments: z.array(textSchema).min(1),
});

export const rabbitHoleBuilder = createSceneBuilder({
  file: 'scenes/rabbit-hole.yaml',
  descriptor: RABBIT_HOLE_PACK,
  compileScene(root) {
    const source = root.parseValue(sourceSchema);
    return (
      source &&
      root.captureProblems(async () => ({
        ...source,
        panoramaUri: await renderScenery(source.panorama, 'panorama'),
        backdropUri: await renderScenery(source.backdrop, 'backdrop', source.soilColor),
        rabbitUri: await renderScenery(source.rabbit, 'sprite'),
        ornamentUris: await Promise.all(
          source.ornaments.map((svg) => renderScenery(svg, 'sprite')),
        ),
      }))
    );
  },
});
