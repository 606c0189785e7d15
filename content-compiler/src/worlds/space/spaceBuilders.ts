import { idSchema } from '@tawny/domain/content';
import { planetNameSchema } from '@tawny/domain/sky';
import { JOURNEY_PACK, ORRERY_PACK, PICTURE_TO_SUBJECT_RATIO } from '@tawny/domain/space';
import { z } from 'zod';

import { arrangeObjects } from './arrangeObjects';
import type { SourceNode } from '../../sources/SourceNode';
import {
  booleanSchema,
  limitCharacters,
  limitWords,
  numberSchema,
  textSchema,
} from '../../sources/sourceSchemas';
import { createSceneBuilder } from '../createSceneBuilder';
import { renderArtwork } from '../renderArtwork';

/** A subject is 100 units across and centred on the origin. */
const PICTURE_SIZE = 100 * PICTURE_TO_SUBJECT_RATIO;
const PICTURE_FORMAT = {
  viewBox: `${-PICTURE_SIZE / 2} ${-PICTURE_SIZE / 2} ${PICTURE_SIZE} ${PICTURE_SIZE}`,
  scale: 3.2,
  quality: 60,
  alphaQuality: 72,
};

const BACKDROP_MARKUP =
  '<rect width="900" height="900" fill="#060913"/><glow x="250" y="250" r="520" color="#312E81" opacity=".4"/><glow x="700" y="720" r="460" color="#164E63" opacity=".35"/><stars x="450" y="450" r="640" count="900" opacity=".6"/>';

const positiveSchema = numberSchema.pipe(z.number().positive());
const illustratedSchema = z.strictObject({
  fact: limitWords(40),
  lessonId: idSchema.optional(),
  svg: textSchema,
});

const journeySchema = z.array(
  illustratedSchema.extend({
    name: limitCharacters(30),
    size: positiveSchema,
    isCentered: booleanSchema.default(false),
  }),
);

const orrerySchema = z.strictObject({
  sun: textSchema,
  planets: z.array(
    illustratedSchema.extend({
      name: planetNameSchema,
      semiMajorAxis: positiveSchema,
      pictureSize: positiveSchema,
    }),
  ),
});

function renderBackdrop(): Promise<string> {
  return renderArtwork(BACKDROP_MARKUP, { viewBox: '0 0 900 900', scale: 1.5, quality: 90 });
}

function renderPicture(node: SourceNode, markup: string): Promise<string | undefined> {
  return node.captureProblems(() => renderArtwork(markup, PICTURE_FORMAT));
}

async function addPictures<Item extends { svg: string }>(
  listNode: SourceNode,
  items: Item[],
): Promise<(Item & { imageUri: string })[]> {
  const results = await Promise.all(
    items.map(async (item, index) => {
      const imageUri = await renderPicture(listNode.getChild(index), item.svg);
      return imageUri === undefined ? [] : [{ ...item, imageUri }];
    }),
  );
  return results.flat();
}

export const journeyBuilder = createSceneBuilder({
  file: 'scenes/journey.yaml',
  descriptor: JOURNEY_PACK,
  async compileScene(root) {
    const objects = root.parseValue(journeySchema);
    return (
      objects && {
        backdropUri: await renderBackdrop(),
        objects: arrangeObjects(await addPictures(root, objects)),
      }
    );
  },
  listLessonIds: ({ objects }) => objects.flatMap(({ lessonId }) => lessonId ?? []),
});

export const orreryBuilder = createSceneBuilder({
  file: 'scenes/orrery.yaml',
  descriptor: ORRERY_PACK,
  async compileScene(root) {
    const source = root.parseValue(orrerySchema);
    const sunUri = source && (await renderPicture(root.getChild('sun'), source.sun));
    if (!source || sunUri === undefined) {
      return undefined;
    }
    const planets = await addPictures(root.getChild('planets'), source.planets);
    return { backdropUri: await renderBackdrop(), sunUri, planets };
  },
  listLessonIds: ({ planets }) => planets.flatMap(({ lessonId }) => lessonId ?? []),
});
