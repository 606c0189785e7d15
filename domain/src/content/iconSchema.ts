import { z } from 'zod';

/** Iconify's icon format: `body` is the SVG markup inside a `width` × `height` view box. */
export const iconSchema = z.object({ body: z.string(), width: z.number(), height: z.number() });

/** The icons that a pack refers to, by icon name. */
export const iconTableSchema = z.record(z.string(), iconSchema);

export type Icon = z.infer<typeof iconSchema>;
export type IconTable = z.infer<typeof iconTableSchema>;
