import { idSchema } from '@tawny/domain/content';
import { planetNameSchema } from '@tawny/domain/sky';
import {
  describePicturesPack,
  JOURNEY_PACK,
  type JourneyObject,
  type JourneyPack,
  ORRERY_PACK,
  PICTURE_TO_SUBJECT_RATIO,
} from '@tawny/domain/space';
import { z } from 'zod';

import { createPack, type Pack } from '../../packs/packBuilder';
import type { SourceNode } from '../../sources/SourceNode';
import { limitCharacters, limitWords, numberSchema, textSchema } from '../../sources/sourceSchemas';
import { renderArtwork } from '../artwork/renderArtwork';
import { createSceneBuilder } from '../createSceneBuilder';
import { requireUnique } from '../requireUnique';

/** A subject is 100 units across and centred on the origin. */
const PICTURE_SIZE = 100 * PICTURE_TO_SUBJECT_RATIO;
const PICTURE_VIEW_BOX = `${-PICTURE_SIZE / 2} ${-PICTURE_SIZE / 2} ${PICTURE_SIZE} ${PICTURE_SIZE}`;
const JOURNEY_PICTURE_SCALE = 4.5;
const ORRERY_PICTURE_SCALE = 2.5;
const PICTURES_PER_PACK = 6;
const JOURNEY_FILE = 'scenes/journey.yaml';
/** Neighbours' centres are this fraction of their summed sizes apart, which leaves room for a label. */
const SPACING_FRACTION = 0.62;

const BACKDROP_MARKUP =
  '<rect width="900" height="900" fill="#060913"/><glow x="250" y="250" r="520" color="#312E81" opacity=".4"/><glow x="700" y="720" r="460" color="#164E63" opacity=".35"/><stars x="450" y="450" r="640" count="900" opacity=".6"/>';

const positiveSchema = numberSchema.pipe(z.number().positive());
const illustratedSchema = z.strictObject({
  fact: limitWords(40),
  lessonId: idSchema.optional(),
  svg: textSchema,
});

const journeySchema = z
  .array(
    illustratedSchema.extend({
      name: limitCharacters(30),
      size: positiveSchema,
    }),
  )
  .min(2)
  .superRefine(requireUnique('name'));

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

/** The journey and the orrery share one backdrop, so it is rendered once. */
let backdropPromise: Promise<string> | undefined;

function renderBackdrop(): Promise<string> {
  backdropPromise ??= renderArtwork(BACKDROP_MARKUP, {
    viewBox: '0 0 900 900',
    scale: 1.5,
    quality: 90,
  });
  return backdropPromise;
}

function renderPicture(
  node: SourceNode,
  markup: string,
  scale: number,
): Promise<string | undefined> {
  return node.captureProblems(() =>
    renderArtwork(markup, { viewBox: PICTURE_VIEW_BOX, scale, quality: 70, alphaQuality: 76 }),
  );
}

async function addPictures<Item extends { svg: string }>(
  listNode: SourceNode,
  items: Item[],
  scale: number,
): Promise<(Item & { imageUri: string })[]> {
  const results = await Promise.all(
    items.map(async (item, index) => {
      const imageUri = await renderPicture(listNode.getChild(index), item.svg, scale);
      return imageUri === undefined ? [] : [{ ...item, imageUri }];
    }),
  );
  return results.flat();
}

interface CompiledJourney extends JourneyPack {
  objects: (JourneyObject & { imageUri: string })[];
}

async function compileJourney(root: SourceNode): Promise<CompiledJourney | undefined> {
  const sources = root.parseValue(journeySchema);
  if (!sources) {
    return undefined;
  }
  const unsortedObjects = await addPictures(root, sources, JOURNEY_PICTURE_SCALE);
  const objects: CompiledJourney['objects'] = [];
  for (const object of unsortedObjects.toSorted((left, right) => left.size - right.size)) {
    const previous = objects.at(-1);
    objects.push({
      ...object,
      position: previous ? previous.position + SPACING_FRACTION * (previous.size + object.size) : 0,
      picturesIndex: Math.floor(objects.length / PICTURES_PER_PACK),
    });
  }
  return { backdropUri: await renderBackdrop(), objects };
}

function createPicturesPacks({ objects }: CompiledJourney): Pack[] {
  return [...new Set(objects.map(({ picturesIndex }) => picturesIndex))].map((index) => {
    const entries = objects
      .filter(({ picturesIndex }) => picturesIndex === index)
      .map(({ name, imageUri }) => [name, imageUri]);
    return createPack(describePicturesPack(index), Object.fromEntries(entries), JOURNEY_FILE);
  });
}

export const journeyBuilder = createSceneBuilder<JourneyPack, CompiledJourney>({
  file: JOURNEY_FILE,
  descriptor: JOURNEY_PACK,
  compileScene: compileJourney,
  createExtraPacks: createPicturesPacks,
  listLessonIds: ({ objects }) => objects.flatMap(({ lessonId }) => lessonId ?? []),
});

export const orreryBuilder = createSceneBuilder({
  file: 'scenes/orrery.yaml',
  descriptor: ORRERY_PACK,
  async compileScene(root) {
    const source = root.parseValue(orrerySchema);
    const sunUri =
      source && (await renderPicture(root.getChild('sun'), source.sun, ORRERY_PICTURE_SCALE));
    if (!source || sunUri === undefined) {
      return undefined;
    }
    const planets = await addPictures(
      root.getChild('planets'),
      source.planets,
      ORRERY_PICTURE_SCALE,
    );
    return { backdropUri: await renderBackdrop(), sunUri, planets };
  },
  listLessonIds: ({ planets }) => planets.flatMap(({ lessonId }) => lessonId ?? []),
});
