import { describeCoursePack } from '@tawny/domain/content';
import type { CoursePack } from '@tawny/domain/content';
import { readLesson } from '@tawny/domain/owl';
import {
  chooseNextTask,
  describeTrainingPack,
  listDoneLessonIds,
  listTrainableSubjects,
} from '@tawny/domain/training';
import type { TrainingItem, TrainingSession, TrainingTemplate } from '@tawny/domain/training';

import { useCatalogue } from '../../context/ContentContext';
import { useServices } from '../../context/ServicesContext';
import { useStores } from '../../context/StoresContext';
import { usePackSource } from '../content/usePackSource';

export interface LoadedTask {
  /** The number of answers that came before this task. */
  taskIndex: number;
  item: TrainingItem;
  /** Holds the media and icons of a task that comes from a lesson. */
  pack?: CoursePack;
}

/** An empty `subjectIds` selects every subject. The loader resolves to null if there is no task. */
export function useTrainingTaskLoader(
  subjectIds: readonly string[],
): (session: TrainingSession) => Promise<LoadedTask | null> {
  const catalogue = useCatalogue();
  const { manifest, readPack } = usePackSource();
  const { clock } = useServices();
  const { progress, reviews } = useStores();

  async function readTemplates(): Promise<TrainingTemplate[]> {
    const packIds = new Set(manifest.packs.map(({ id }) => id));
    const descriptors = listTrainableSubjects(catalogue, progress.getState())
      .filter(({ id }) => subjectIds.length === 0 || subjectIds.includes(id))
      .map(({ id }) => describeTrainingPack(id))
      .filter(({ id }) => packIds.has(id));
    const packs = await Promise.all(descriptors.map(readPack));
    return packs.flatMap(({ templates }) => templates);
  }

  return async (session) => {
    const item = await chooseNextTask(
      session,
      {
        lessonIds: listDoneLessonIds(catalogue, progress.getState(), subjectIds),
        templates: await readTemplates(),
        reviews: reviews.getState(),
        readLesson: (lessonId) => readLesson({ catalogue, readPack }, lessonId),
      },
      clock.getNow(),
    );
    if (!item) {
      return null;
    }
    const task = { taskIndex: session.answerCount, item };
    return item.source === 'lesson'
      ? { ...task, pack: await readPack(describeCoursePack(item.lesson.courseId)) }
      : task;
  };
}
