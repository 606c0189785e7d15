import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { onTestFinished } from 'vitest';

import { loadCourses } from '../lessons/loadCourses';
import { createBuildContext, listSelectedDiagnostics } from '../sources/buildContext';
import { writeOutputFile } from '../sources/files';

export const LESSON_IDS = Array.from({ length: 10 }, (_value, index) => `lesson-${index + 1}`);
export const LESSON_FILE = 'lessons/motion/lesson-1.yaml';
export const HELP = 'hint: Look closely., why: It follows.';

/** Returns a valid lesson with one step on each line from line 4. An undefined step is removed. */
export function buildLessonSource(overrides = {}, label = 'lesson-1') {
  const steps = {
    opening: '{ text: Which lands first?, reveal: Neither., icon: tennis }',
    ball: `{ text: A ball., figure: { alt: A round blue ball at rest, drawing: { height: 100, svg: '<circle cx="160" cy="50" r="40" fill="blue"/>' } } }`,
    choice: `{ tap: Choose for ${label}., answer: Equal, wrong: { Less: Too low., Greater: Too high. }, ${HELP} }`,
    amount: `{ estimate: Estimate for ${label}., answer: 1.50, unit: m, ${HELP} }`,
    middle: '{ text: Gravity acts. }',
    order: `{ sort: Sort for ${label}., answer: [Ant, Cat, Whale], ${HELP} }`,
    blank: `{ gap: Fill ___ for ${label}., answer: 60, ${HELP} }`,
    closing: '{ text: Done. }',
    ...overrides,
  };
  const stepLines = Object.entries(steps).flatMap(([id, step]) => (step ? `  ${id}: ${step}` : []));
  return ['takeaway: Things fall.', 'keywords: [fall, ball, café]', 'steps:', ...stepLines].join(
    '\n',
  );
}

/** Writes a content directory with one complete course. An undefined file is left out. */
export function createContentFixture(overrides = {}) {
  const directory = mkdtempSync(join(tmpdir(), 'tawny-content-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const lessonTitles = LESSON_IDS.map((id) => `${id}: Title`).join(', ');
  const files = {
    'version.yaml': 'contentVersion: 3',
    'subjects.yaml': '- { id: physics, name: Physics, icon: magnet, tint: indigo }',
    'curriculum/physics.yaml': `- { id: motion, title: Motion, level: 1, icon: rocket, goal: Predict., lessons: { ${lessonTitles} } }`,
    ...Object.fromEntries(
      LESSON_IDS.map((id) => [`lessons/motion/${id}.yaml`, buildLessonSource({}, id)]),
    ),
    ...overrides,
  };
  for (const [file, data] of Object.entries(files).filter(([, data]) => data !== undefined)) {
    writeOutputFile(join(directory, file), data);
  }
  return {
    contentDirectory: directory,
    cacheDirectory: join(directory, '.cache'),
    compilerHash: 'test',
    selectedPaths: [],
  };
}

export async function compileLessonSource(source) {
  const options = createContentFixture({ [LESSON_FILE]: source });
  const context = createBuildContext({ ...options, selectedPaths: [LESSON_FILE] });
  const [course] = await loadCourses(context);
  const diagnostics = listSelectedDiagnostics(context);
  return {
    lesson: course?.lessons[0],
    diagnostics,
    messages: diagnostics.map(({ message }) => message),
  };
}

/** Compiles the valid lesson with `stepSource` appended as the step "extra". */
export async function compileExtraStep(stepSource) {
  const result = await compileLessonSource(buildLessonSource({ extra: stepSource }));
  return { ...result, step: result.lesson.steps.find(({ id }) => id === 'extra') };
}
