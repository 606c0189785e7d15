import { idSchema } from '@tawny/domain/content';
import { formatYear, MIN_YEAR, parseYear, type TimeEvent } from '@tawny/domain/timeMachine';
import { z } from 'zod';

import { limitCharacters, limitWords } from '../../sources/sourceSchemas';

/** Later events are too recent to be settled knowledge. */
export const LAST_EVENT_YEAR = 2024;
export const CONTINENTS = [
  'Africa',
  'Antarctica',
  'Asia',
  'Europe',
  'North America',
  'Oceania',
  'South America',
];

const DATING_BY_PREFIX: Record<string, TimeEvent['dating']> = {
  'c.': 'approximate',
  'trad.': 'traditional',
};

export const dateSchema = z.string().transform((text, context) => {
  const prefix = /^(c|trad)\./i.exec(text)?.[0] ?? '';
  const { year } = parseYear(text.slice(prefix.length), LAST_EVENT_YEAR);
  if (year === undefined) {
    context.addIssue(
      `expected a year from ${formatYear(MIN_YEAR)} to ${LAST_EVENT_YEAR}, such as "1066", "c. 2560 BCE" or "trad. 753 BCE", received "${text}"`,
    );
    return z.NEVER;
  }
  return { year, dating: DATING_BY_PREFIX[prefix.toLowerCase()] };
});

const FIELD_SCHEMAS = [
  dateSchema,
  idSchema,
  z.enum([...CONTINENTS, 'World', 'Space']),
  limitCharacters(60),
  limitWords(45),
] as const;

export const eventLineSchema = z
  .string()
  .transform((line) => line.split('|').map((field) => field.trim()))
  .refine(
    (fields) => fields.length === FIELD_SCHEMAS.length,
    'expected "date | subject | region | title | text"',
  )
  .pipe(z.tuple(FIELD_SCHEMAS))
  .transform(([date, subjectId, region, title, text]): TimeEvent => ({
    ...date,
    subjectId,
    region,
    title,
    text,
  }));
