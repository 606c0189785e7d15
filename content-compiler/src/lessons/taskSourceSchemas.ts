import type { Task } from '@tawny/domain/content';
import { z } from 'zod';

import {
  booleanSchema,
  createEntriesSchema,
  createListSchema,
  limitCharacters,
  limitWords,
  numberSchema,
  proseSchema,
  textSchema,
} from '../sources/sourceSchemas';

const MAX_TOLERANCE = 0.5;

export const toleranceSchema = numberSchema.pipe(z.number().min(0).max(MAX_TOLERANCE));
export const unitSchema = limitCharacters(24);
export const endLabelsSchema = z.tuple([limitCharacters(32), limitCharacters(32)]);
export const hintSchema = limitWords(35);

const helpShape = { hint: hintSchema, why: limitWords(60) };
/** One icon for each option, in the order in which the options are written. */
const iconsSchema = z.array(textSchema).optional();
const itemSchema = limitCharacters(70);
const gapAnswerSchema = limitCharacters(32);

function createBaseTask(
  prompt: string,
  options: string[],
  { hint, why, icons }: { hint: string; why: string; icons?: string[] },
): Pick<Task, 'prompt' | 'options' | 'optionIcons' | 'hint' | 'explanation'> {
  const optionIcons =
    icons && Object.fromEntries(icons.map((icon, index) => [options[index], icon]));
  return { prompt, options, optionIcons, hint, explanation: why };
}

const tapSchema = z
  .object({
    ...helpShape,
    tap: proseSchema,
    answer: limitCharacters(100),
    wrong: createEntriesSchema(limitCharacters(100), limitWords(35)),
    icons: iconsSchema,
  })
  .transform(({ tap, answer, wrong, ...fields }): Task => ({
    ...createBaseTask(tap, [answer, ...wrong.map(([option]) => option)], fields),
    type: 'tap',
    answer,
    optionFeedback: Object.fromEntries(wrong),
  }));

const sortSchema = z
  .object({
    ...helpShape,
    sort: proseSchema,
    answer: z.array(itemSchema),
    ends: endLabelsSchema.optional(),
    icons: iconsSchema,
  })
  .transform(({ sort, answer, ends, ...fields }): Task => ({
    ...createBaseTask(sort, answer, fields),
    type: 'sort',
    answer,
    endLabels: ends,
  }));

const matchSchema = z
  .object({
    ...helpShape,
    match: proseSchema,
    answer: createEntriesSchema(limitCharacters(60), limitCharacters(60)),
    icons: iconsSchema,
  })
  .transform(({ match, answer, ...fields }): Task => {
    const options = answer.map(([, option]) => option);
    return { ...createBaseTask(match, options, fields), type: 'match', answer };
  });

const estimateSchema = z
  .object({
    ...helpShape,
    estimate: proseSchema,
    answer: numberSchema,
    unit: unitSchema,
    tolerance: toleranceSchema.optional(),
  })
  .transform(({ estimate, answer, unit, tolerance, ...fields }): Task => ({
    ...createBaseTask(estimate, [], fields),
    type: 'estimate',
    answer,
    unit,
    tolerance,
  }));

const timelineSchema = z
  .object({
    ...helpShape,
    timeline: proseSchema,
    answer: createEntriesSchema(itemSchema, limitCharacters(32)),
    icons: iconsSchema,
  })
  .transform(({ timeline, answer, ...fields }): Task => {
    const events = answer.map(([event]) => event);
    return {
      ...createBaseTask(timeline, events, fields),
      type: 'timeline',
      answer: events,
      dates: Object.fromEntries(answer),
    };
  });

const gapSchema = z
  .object({
    ...helpShape,
    gap: proseSchema,
    answer: gapAnswerSchema,
    accept: createListSchema(proseSchema).optional(),
    wrong: z.array(gapAnswerSchema).optional(),
    accents: booleanSchema.optional(),
  })
  .transform(({ gap, answer, accept, wrong, accents, ...fields }): Task => ({
    ...createBaseTask(gap, wrong ? [answer, ...wrong] : [], fields),
    type: 'gap',
    answer,
    alternatives: accept,
    testsAccents: accents,
  }));

/** Each schema reads the task's keys from a step and ignores the step's other keys. */
export const TASK_SOURCE_SCHEMAS = {
  tap: tapSchema,
  sort: sortSchema,
  match: matchSchema,
  estimate: estimateSchema,
  timeline: timelineSchema,
  gap: gapSchema,
};
