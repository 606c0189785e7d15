import { readFileSync } from 'node:fs';

import {
  CATALOGUE_PACK,
  describeAudioPack,
  describeCoursePack,
  manifestSchema,
  PACK_FORMAT_VERSION,
} from '@tawny/domain/content';
import { CREDITS_PACK } from '@tawny/domain/credits';
import { ELEMENT_PACK } from '@tawny/domain/elements';
import { describeExpeditionPack } from '@tawny/domain/expeditions';
import { describeExperimentPack } from '@tawny/domain/experiments';
import {
  describeArtworkPack,
  describeMonthPack,
  MOMENT_SCHEDULE,
  POST_SCHEDULE,
} from '@tawny/domain/hub';
import { FORMULA_ART_PACK, LIFE_PACK } from '@tawny/domain/patterns';
import { CASE_INDEX_PACK, describeCasePack, PUZZLE_PACK } from '@tawny/domain/puzzles';
import { RABBIT_HOLE_PACK } from '@tawny/domain/rabbitHole';
import { LESSON_INDEX_PACK } from '@tawny/domain/search';
import { CITIES_PACK, SKY_IMAGES_PACK, SKY_PACK } from '@tawny/domain/sky';
import { describePicturesPack, JOURNEY_PACK, ORRERY_PACK } from '@tawny/domain/space';
import { ADVENTURE_PACK, STUDIO_PACK } from '@tawny/domain/studio';
import { TIME_EVENTS_PACK, TIME_SCENERY_PACK } from '@tawny/domain/timeMachine';
import { describeTrainingPack } from '@tawny/domain/training';
import { EARTH_PACK } from '@tawny/domain/weather';
import { describeCoverPack, FRACTAL_PACK, WORLD_INDEX_PACK } from '@tawny/domain/worlds';
import { describe, expect, it } from 'vitest';

import { manifest, packs } from '../testing/fixtures/packs-format-1.json';

const BUILT_MANIFEST_URL = new URL('../../../content/dist/manifest.json', import.meta.url);

const DESCRIPTORS = [
  ADVENTURE_PACK,
  CASE_INDEX_PACK,
  CATALOGUE_PACK,
  CITIES_PACK,
  CREDITS_PACK,
  EARTH_PACK,
  ELEMENT_PACK,
  FORMULA_ART_PACK,
  FRACTAL_PACK,
  JOURNEY_PACK,
  LESSON_INDEX_PACK,
  LIFE_PACK,
  ORRERY_PACK,
  PUZZLE_PACK,
  RABBIT_HOLE_PACK,
  SKY_IMAGES_PACK,
  SKY_PACK,
  STUDIO_PACK,
  TIME_EVENTS_PACK,
  TIME_SCENERY_PACK,
  WORLD_INDEX_PACK,
  describeArtworkPack('ball'),
  describeAudioPack('audio-free-fall'),
  describeCasePack('burst-pipe'),
  describeCoursePack('motion'),
  describeCoverPack('live-sky'),
  describeExpeditionPack('deep-sea'),
  describeExperimentPack('galileo-ramp'),
  describeMonthPack(MOMENT_SCHEDULE, '2027-03-10'),
  describeMonthPack(POST_SCHEDULE, '2027-03-10'),
  describePicturesPack(0),
  describeTrainingPack('physics'),
];

/** The kinds of which there are many packs. Any other pack is a kind of its own. */
const KIND_PREFIX_PATTERN =
  /^(artwork|audio|course|expedition|moments|posts|training|world-cover|scene-(case|experiment|journey-pictures))-/;

function listPackKinds(packIds) {
  return new Set(packIds.map((id) => id.match(KIND_PREFIX_PATTERN)?.[0] ?? id));
}

describe('the frozen packs of format 1', () => {
  it.each(DESCRIPTORS)('open with all the data of $id', ({ id, schema }) => {
    expect(schema.parse(packs[id])).toMatchObject(packs[id]);
  });

  it('have a manifest of the format that the app reads', () => {
    expect(manifestSchema.parse(manifest)).toEqual({
      ...manifest,
      formatVersion: PACK_FORMAT_VERSION,
    });
  });

  it('cover every kind of pack that is built', () => {
    const builtManifest = JSON.parse(readFileSync(BUILT_MANIFEST_URL, 'utf8'));

    expect(listPackKinds(DESCRIPTORS.map(({ id }) => id))).toEqual(
      listPackKinds(builtManifest.packs.map(({ id }) => id)),
    );
  });
});
