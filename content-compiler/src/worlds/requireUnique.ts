import type { z } from 'zod';

/** Returns a refinement of a list, which reports each item that repeats an earlier item's `key`. */
export function requireUnique<Key extends string>(
  key: Key,
): (items: Record<Key, string>[], context: z.RefinementCtx) => void {
  return (items, context) => {
    const values = items.map((item) => item[key]);
    values.forEach((value, index) => {
      if (values.indexOf(value) < index) {
        context.addIssue({
          code: 'custom',
          path: [index, key],
          message: `duplicate ${key} "${value}"`,
        });
      }
    });
  };
}
