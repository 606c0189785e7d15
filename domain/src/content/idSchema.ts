import { z } from 'zod';

const MAX_ID_LENGTH = 96;

/** An authored kebab-case slug. Ids also appear in file names, URLs and storage keys. */
export const idSchema = z
  .string()
  .max(MAX_ID_LENGTH)
  .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'expected a kebab-case id such as "free-fall"');
