import { hash } from 'node:crypto';
import { join } from 'node:path';

import {
  type AudioClip,
  type CoursePack,
  DEFAULT_FEATHER_REWARD,
  describeAudioPack,
  describeCoursePack,
  type Step,
} from '@tawny/domain/content';

import type { CompiledStep } from './compileLesson';
import { listTasks } from './listTasks';
import { type CompiledCourse, LESSONS_DIRECTORY, loadCourses } from './loadCourses';
import { summarizeCourses } from './summarizeCourses';
import { getAudioPackId } from '../audio/compileAudio';
import { type RenderedSound, SOUND_JOB } from '../audio/renderSound';
import { runCachedJob } from '../cache/runCachedJob';
import { lintRepetition } from '../lint/lintRepetition';
import { lintOptionLengths } from '../lint/optionLengths';
import { createPack, type Pack, type PackBuilder } from '../packs/packBuilder';
import { summarizePacks } from '../packs/packSizes';

const MEDIA_REF_LENGTH = 12;

/** By the keys of the lessons' `sounds`. */
type RenderedSounds = Map<string, RenderedSound>;

function renderSounds(courses: CompiledCourse[], cacheDirectory: string): Promise<RenderedSounds> {
  const entries = courses
    .flatMap(({ lessons }) => lessons)
    .flatMap(({ sounds }) => Object.entries(sounds));
  return runCachedJob(SOUND_JOB, new Map(entries), join(cacheDirectory, 'sounds'));
}

function getRenderedSound(renderedSounds: RenderedSounds, soundKey: string): RenderedSound {
  const sound = renderedSounds.get(soundKey);
  if (!sound) {
    throw new RangeError(`soundKey "${soundKey}" was not rendered`);
  }
  return sound;
}

function createCoursePack(course: CompiledCourse, renderedSounds: RenderedSounds): Pack {
  const pack: CoursePack = { lessons: [], media: {}, glyphs: {}, icons: {} };

  function resolveClipId(clip: AudioClip): AudioClip {
    return clip.kind === 'sound'
      ? { ...clip, clipId: getRenderedSound(renderedSounds, clip.clipId).clipId }
      : clip;
  }

  /** Media is keyed by its hash, so steps with the same media share one entry. */
  function extractMedia({ media, ...step }: CompiledStep): Step {
    if (!media) {
      return step;
    }
    const mediaRef = hash('sha256', JSON.stringify(media)).slice(0, MEDIA_REF_LENGTH);
    pack.media[mediaRef] = { ...media, audioClips: media.audioClips?.map(resolveClipId) };
    return { ...step, mediaRef };
  }

  for (const lesson of course.lessons) {
    pack.lessons.push({
      ...lesson,
      courseId: course.id,
      steps: lesson.steps.map(extractMedia),
      featherReward: DEFAULT_FEATHER_REWARD,
    });
    Object.assign(pack.glyphs, lesson.glyphs);
    Object.assign(pack.icons, lesson.icons);
  }
  return createPack(describeCoursePack(course.id), pack, course.directory);
}

function createAudioPacks(
  { directory, lessons }: CompiledCourse,
  renderedSounds: RenderedSounds,
): Pack[] {
  return lessons
    .filter(({ sounds }) => Object.keys(sounds).length > 0)
    .map(({ id, sounds }) => {
      const clips = Object.fromEntries(
        Object.keys(sounds)
          .map((soundKey) => getRenderedSound(renderedSounds, soundKey))
          .map(({ clipId, base64Mp3 }) => [clipId, base64Mp3]),
      );
      return createPack(
        describeAudioPack(getAudioPackId(id)),
        { clips },
        `${directory}/${id}.yaml`,
      );
    });
}

export const courseBuilder: PackBuilder = {
  sourcePaths: [LESSONS_DIRECTORY],
  async buildPacks(context) {
    const courses = await loadCourses(context);
    context.diagnostics.push(
      ...courses.flatMap(({ directory, lessons }) =>
        lintOptionLengths(directory, listTasks(lessons)),
      ),
      ...lintRepetition(courses.flatMap(({ lessons }) => lessons)),
    );
    const renderedSounds = await renderSounds(courses, context.cacheDirectory);
    const audioPacks = courses.flatMap((course) => createAudioPacks(course, renderedSounds));
    return {
      packs: [...courses.map((course) => createCoursePack(course, renderedSounds)), ...audioPacks],
      summaryLines: [...summarizeCourses(courses), `Audio packs: ${summarizePacks(audioPacks)}`],
    };
  },
};
