import type { Question } from '@tawny/domain/puzzles';
import { createRandom, hashText, shuffleItems } from '@tawny/domain/random';
import { z } from 'zod';

import { createEntriesSchema, limitCharacters, limitWords } from '../sources/sourceSchemas';

const optionSchema = limitCharacters(70);

export const questionSourceSchema = z
  .strictObject({
    prompt: limitWords(45),
    answer: optionSchema,
    wrong: createEntriesSchema(optionSchema, limitWords(30)),
  })
  .transform(({ prompt, answer, wrong }, context): Question => {
    if (wrong.length === 0 || wrong.some(([text]) => text === answer)) {
      context.addIssue({
        code: 'custom',
        path: ['wrong'],
        message: 'expected one or more options that differ from the answer',
      });
    }
    const options = [{ text: answer }, ...wrong.map(([text, feedback]) => ({ text, feedback }))];
    return { prompt, answer, options: shuffleItems(options, createRandom(hashText(prompt))) };
  });
