import { subjectSchema } from '@tawny/domain/content';
import type { DomCheck, Expectation, Language, StudioLesson, Track } from '@tawny/domain/studio';
import { z } from 'zod';

import { rowsSchema } from './databaseSource';
import {
  codeSchema,
  createExercisesSchema,
  exerciseSourceSchema,
  titleSchema,
} from './exerciseSource';
import { createListSchema, limitWords, proseSchema, textSchema } from '../sources/sourceSchemas';

type LessonFields = Omit<StudioLesson, 'id'>;

const stdinSchema = z.string().default('');
const lessonSchema = exerciseSourceSchema.extend({ stdin: stdinSchema });

const domCheckSchema = z
  .strictObject({
    label: proseSchema,
    type: textSchema.optional(),
    click: createListSchema(textSchema).default([]),
    selector: textSchema,
    attribute: textSchema.optional(),
    style: textSchema.optional(),
    expected: createListSchema(textSchema),
  })
  .transform(({ type, click, expected, ...check }): DomCheck => ({
    ...check,
    typedText: type,
    clickSelectors: click,
    expected: expected.join('\n'),
  }));

function addExpectation(
  lesson: z.infer<typeof lessonSchema>,
  expectation: Expectation,
): LessonFields {
  return { ...lesson, expectation };
}

const consoleLessonSchema = lessonSchema
  .extend({ output: z.string().min(1) })
  .transform(({ output, ...lesson }) => addExpectation(lesson, { kind: 'stdout', text: output }));

const queryLessonSchema = lessonSchema
  .extend({ table: z.strictObject({ columns: z.array(textSchema), rows: rowsSchema }) })
  .transform(({ table, ...lesson }) => addExpectation(lesson, { kind: 'table', ...table }));

const previewLessonSchema = lessonSchema
  .extend({ checks: z.array(domCheckSchema).min(1) })
  .transform(({ checks, ...lesson }) => addExpectation(lesson, { kind: 'dom', checks }));

const LESSON_SCHEMA_BY_LANGUAGE: Record<Language, z.ZodType<LessonFields>> = {
  python: consoleLessonSchema,
  javascript: consoleLessonSchema,
  java: consoleLessonSchema,
  sql: queryLessonSchema,
  html: previewLessonSchema,
  react: previewLessonSchema,
};

const exampleSchema = z.strictObject({
  title: titleSchema,
  source: codeSchema,
  stdin: stdinSchema,
});

export function createTrackSchema(language: Language): z.ZodType<Track> {
  return z
    .strictObject({
      name: titleSchema,
      description: limitWords(15),
      icon: textSchema,
      tint: subjectSchema.shape.tint,
      examples: z.array(exampleSchema).min(1),
      lessons: createExercisesSchema(language, LESSON_SCHEMA_BY_LANGUAGE[language]),
    })
    .transform((track) => ({ ...track, language }));
}
