import { generateTask } from './generateTask';
import type { TrainingTemplate } from './templateSchema';
import {
  type GeneratedItem,
  getFingerprint,
  type LessonItem,
  MAX_HISTORY_LENGTH,
  SET_SIZE,
  type TrainingItem,
  type TrainingSession,
} from './trainingSession';
import { type Lesson, listTaskSteps, type Task } from '../content';
import { createRandom, MAX_SEED, pickItem, type Random } from '../random';
import { iterateDueLessonIds, type Reviews } from '../review';

/** How many of the latest tasks must not repeat. A small pool falls back to the shorter windows. */
const REPEAT_WINDOW_SIZES = [MAX_HISTORY_LENGTH, 30, 3, 0];
/** A template that produced one of this many latest tasks is used only as a last resort. */
const TEMPLATE_COOLDOWN_TASK_COUNT = 3;
const MAX_SEEDS_PER_TEMPLATE = 4;

interface TrainingPool {
  /** The done lessons of the selected subjects. */
  lessonIds: string[];
  /** The templates of those subjects. Only those tied to one of `lessonIds` are used. */
  templates: TrainingTemplate[];
  reviews: Reviews;
  readLesson: (lessonId: string) => Promise<Lesson | undefined>;
}

interface Search {
  pool: TrainingPool;
  random: Random;
  isNew: (task: Task) => boolean;
}

/** Starts at a random index, which costs less than shuffling a thousand items. */
function rotateItems<Item>(items: Item[], random: Random): Item[] {
  const startIndex = random.drawInteger(0, Math.max(0, items.length - 1));
  return items.slice(startIndex).concat(items.slice(0, startIndex));
}

function findGeneratedItem(
  { random, isNew }: Search,
  templates: TrainingTemplate[],
): GeneratedItem | undefined {
  for (const template of templates) {
    for (let seedIndex = 0; seedIndex < MAX_SEEDS_PER_TEMPLATE; seedIndex += 1) {
      const seed = random.drawInteger(0, MAX_SEED);
      const task = generateTask(template, seed);
      const { id: templateId, lessonId } = template;
      if (isNew(task)) return { source: 'template', lessonId, task, templateId, seed };
    }
  }
  return undefined;
}

async function findLessonItem(
  { pool, random, isNew }: Search,
  { lessonIds, isDue }: { lessonIds: Iterable<string>; isDue: boolean },
): Promise<LessonItem | undefined> {
  for (const lessonId of lessonIds) {
    const lesson = await pool.readLesson(lessonId);
    if (!lesson) continue;
    const steps = listTaskSteps(lesson).filter(({ task }) => isNew(task));
    if (steps.length === 0) continue;

    const missedStepIds = pool.reviews.reviewCard[lessonId]?.missedStepIds ?? [];
    const step = steps.find(({ id }) => missedStepIds.includes(id)) ?? pickItem(steps, random);
    return { source: 'lesson', lessonId, task: step.task, lesson, step, isDue };
  }
  return undefined;
}

/** The templates of the done lessons: the unused first, then the least recently used. */
function listUnlockedTemplates(
  { pool, random }: Search,
  { history }: TrainingSession,
): TrainingTemplate[] {
  const doneIds = new Set(pool.lessonIds);
  const templates = pool.templates.filter(({ lessonId }) => doneIds.has(lessonId));
  const lastIndexById = new Map(history.map(({ templateId }, index) => [templateId, index]));
  return rotateItems(templates, random)
    .map((template) => ({ template, lastIndex: lastIndexById.get(template.id) ?? -1 }))
    .sort((left, right) => left.lastIndex - right.lastIndex)
    .map(({ template }) => template);
}

async function findItem(
  search: Search,
  session: TrainingSession,
  now: Date,
): Promise<TrainingItem | undefined> {
  const { pool, random } = search;
  const cooldownIds = session.history
    .slice(-TEMPLATE_COOLDOWN_TASK_COUNT)
    .map(({ templateId }) => templateId);
  // The second and fourth tasks of a mixed set come from lessons, and the others from templates.
  const prefersLessonTask = session.mode === 'review' || (session.answerCount % SET_SIZE) % 2 === 1;

  let item: TrainingItem | undefined;
  if (prefersLessonTask) {
    const lessonIds = iterateDueLessonIds(pool.reviews, pool.lessonIds, now);
    item = await findLessonItem(search, { lessonIds, isDue: true });
  } else {
    const templates = listUnlockedTemplates(search, session);
    const readyTemplates = templates.filter(({ id }) => !cooldownIds.includes(id));
    item = findGeneratedItem(search, readyTemplates);
  }
  item ??= await findLessonItem(search, {
    lessonIds: rotateItems(pool.lessonIds, random),
    isDue: false,
  });
  return item ?? findGeneratedItem(search, listUnlockedTemplates(search, session));
}

/** Resolves to undefined only if `pool` holds no task at all. */
export async function chooseNextTask(
  session: TrainingSession,
  pool: TrainingPool,
  now: Date,
): Promise<TrainingItem | undefined> {
  const random = createRandom(session.seed + session.answerCount);
  const latestFingerprints = session.history.map(({ fingerprint }) => fingerprint).reverse();
  for (const windowSize of REPEAT_WINDOW_SIZES) {
    const excludedFingerprints = new Set(latestFingerprints.slice(0, windowSize));
    const isNew = (task: Task): boolean => !excludedFingerprints.has(getFingerprint(task));
    const item = await findItem({ pool, random, isNew }, session, now);
    if (item) return item;
  }
  return undefined;
}
