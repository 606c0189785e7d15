import { formatYear, MIN_YEAR, TIME_SCENERY_PACK } from '@tawny/domain/timeMachine';
import { z } from 'zod';

import { dateSchema } from './eventSource';
import { limitCharacters, numberSchema, textSchema } from '../../sources/sourceSchemas';
import { hexColorSchema } from '../artwork/pictureSchema';
import { compileItems } from '../compileItems';
import { createSceneBuilder } from '../createSceneBuilder';
import { renderScenery } from '../scenery/renderScenery';

const yearSchema = dateSchema.transform(({ year }) => year);

const eraSchema = z.strictObject({
  year: yearSchema,
  color: hexColorSchema,
  pointsPerYear: numberSchema.pipe(z.number().min(1)),
  yearsPerTick: numberSchema.pipe(z.int().positive()),
});

const sourceSchema = z.strictObject({
  eras: z
    .array(eraSchema)
    .min(2)
    .transform((eras) => eras.toSorted((left, right) => left.year - right.year))
    .refine(([era]) => era?.year === MIN_YEAR, `expected an era from ${formatYear(MIN_YEAR)}`),
  layers: z.array(z.strictObject({ speed: numberSchema, svg: textSchema })),
  landmarks: z.array(
    z.strictObject({ year: yearSchema, name: limitCharacters(22), svg: textSchema }),
  ),
});

export const timeSceneryBuilder = createSceneBuilder({
  file: 'scenes/time-machine.yaml',
  descriptor: TIME_SCENERY_PACK,
  async compileScene(root) {
    const source = root.parseValue(sourceSchema);
    const layers = await compileItems(
      root.getChild('layers'),
      source?.layers,
      async ({ speed, svg }) => ({ speed, imageUri: await renderScenery(svg, 'strip') }),
    );
    const landmarks = await compileItems(
      root.getChild('landmarks'),
      source?.landmarks,
      async ({ svg, ...landmark }) => ({
        ...landmark,
        imageUri: await renderScenery(svg, 'sprite'),
      }),
    );
    return source && layers && landmarks && { eras: source.eras, layers, landmarks };
  },
});
