import { buildCoursePack, buildLesson, buildTaskStep } from '@tawny/domain/testing';
import { fireEventAsync, screen } from '@testing-library/react-native';

import { createTestServices } from './createTestServices';
import { pressControl, renderApp } from './renderApp';
import { PROGRESS_STORE } from '../storage/definitions/progressStore';
import { deserializeState } from '../storage/storeFormat';
import { CORRECT_HEADLINES } from '../utils/task/createFeedback';

/** The deep link to the first lesson of the default course. */
export const FIRST_LESSON_PATH = 'lessons/speed';

export const CORRECT_HEADLINE_PATTERN = new RegExp(`^(${CORRECT_HEADLINES.join('|')})$`);

/** Opens the first lesson with `steps`. Other options are those of `createTestServices`. */
export async function openLesson(steps, { media = {}, packs = {}, size, ...options } = {}) {
  const coursePack = buildCoursePack({ lessons: [buildLesson({ id: 'speed', steps })], media });
  const services = createTestServices({
    ...options,
    packs: { ...packs, 'course-motion': coursePack },
  });
  await renderApp({ services, path: FIRST_LESSON_PATH, size });
  await screen.findByRole('button', { name: 'Close lesson' });
  return services;
}

export function openTask(task, options = {}) {
  return openLesson([buildTaskStep(task)], options);
}

export async function checkOption(option) {
  await pressControl(option, 'radio');
  await pressControl('Check');
}

export function getAnswerField() {
  return screen.getByLabelText(/^Your answer/);
}

export async function typeAnswer(text) {
  await fireEventAsync.changeText(getAnswerField(), text);
}

export async function checkTypedAnswer(text) {
  await typeAnswer(text);
  await pressControl('Check');
}

/** Answers and continues past `buildTapTask` tasks: first the correct ones, then the incorrect ones. */
export async function answerTapTasks({ correctCount = 0, incorrectCount = 0 }) {
  for (let index = 0; index < correctCount + incorrectCount; index += 1) {
    await checkOption(index < correctCount ? 'Jupiter' : 'Saturn');
    await pressControl('Continue');
  }
}

export function readStoredProgress(services) {
  const text = services.keyValueStore.items.get(PROGRESS_STORE.key);
  return text && deserializeState(PROGRESS_STORE, text);
}
