import { z } from 'zod';

import { interpolateTable } from './interpolateTable';
import { interpolateText } from '../expressions';

const tableSchema = z.array(z.tuple([z.number(), z.number()])).min(1);

/** A position is in the axis's own unit. An offset is in points from the top of the scene. */
export const expeditionAxisSchema = z.object({
  name: z.string(),
  isLogarithmic: z.boolean(),
  /** Maps offsets to positions, or to their base-10 logarithms if `isLogarithmic`. */
  stops: tableSchema,
  /** The template of a position's text. In templates, `x` is the position. */
  label: z.string(),
  /** Tables by position. Each name is a variable in `readOuts`. */
  profiles: z.array(z.tuple([z.string(), tableSchema])),
  readOuts: z.array(z.tuple([z.string(), z.string()])),
});

export type ExpeditionAxis = z.infer<typeof expeditionAxisSchema>;

export function getAxisPosition({ stops, isLogarithmic }: ExpeditionAxis, offset: number): number {
  const coordinate = interpolateTable(stops, offset);
  return isLogarithmic ? 10 ** coordinate : coordinate;
}

export function formatAxisPosition({ label }: ExpeditionAxis, position: number): string {
  return interpolateText(label, { x: position });
}

/** Returns the formatted values by label. */
export function calculateReadouts(
  { profiles, readOuts }: ExpeditionAxis,
  position: number,
): Record<string, string> {
  const variables = profiles.map(([name, rows]) => [name, interpolateTable(rows, position)]);
  const scope = { ...Object.fromEntries(variables), x: position };
  return Object.fromEntries(
    readOuts.map(([label, template]) => [label, interpolateText(template, scope)]),
  );
}
