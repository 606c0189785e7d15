import { hash } from 'node:crypto';

import {
  type CoursePack,
  DEFAULT_FEATHER_REWARD,
  describeAudioPack,
  describeCoursePack,
  type Step,
} from '@tawny/domain/content';

import type { CompiledStep } from './compileLesson';
import { type CompiledCourse, LESSONS_DIRECTORY, loadCourses } from './loadCourses';
import { summariseCourses } from './summariseCourses';
import { getAudioPackId } from '../audio/compileAudio';
import { lintRepetition } from '../lint/lintRepetition';
import { lintOptionLengths } from '../lint/optionLengths';
import { createPack, type Pack, type PackBuilder } from '../packs/packBuilder';

const MEDIA_REF_LENGTH = 12;

function createCoursePack(course: CompiledCourse): Pack {
  const pack: CoursePack = { lessons: [], media: {}, glyphs: {}, icons: {} };

  /** Media is keyed by its hash, so steps with the same media share one entry. */
  function extractMedia({ media, ...step }: CompiledStep): Step {
    if (!media) {
      return step;
    }
    const mediaRef = hash('sha256', JSON.stringify(media)).slice(0, MEDIA_REF_LENGTH);
    pack.media[mediaRef] = media;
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

function createAudioPacks({ directory, lessons }: CompiledCourse): Pack[] {
  return lessons
    .filter(({ clips }) => Object.keys(clips).length > 0)
    .map(({ id, clips }) =>
      createPack(describeAudioPack(getAudioPackId(id)), { clips }, `${directory}/${id}.yaml`),
    );
}

export const courseBuilder: PackBuilder = {
  sourcePaths: [LESSONS_DIRECTORY],
  async buildPacks(context) {
    const courses = await loadCourses(context);
    context.diagnostics.push(
      ...courses.flatMap(lintOptionLengths),
      ...lintRepetition(courses.flatMap(({ lessons }) => lessons)),
    );
    return {
      packs: courses.flatMap((course) => [createCoursePack(course), ...createAudioPacks(course)]),
      summaryLines: summariseCourses(courses),
    };
  },
};
