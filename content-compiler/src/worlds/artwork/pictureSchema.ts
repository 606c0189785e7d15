import { z } from 'zod';

import { textSchema } from '../../sources/sourceSchemas';

export const hexColorSchema = z
  .string()
  .regex(/^#[\da-f]{6}$/i, "expected a colour such as '#0B1026'");

function drawBackground([topColor, bottomColor]: [string, string]): string {
  return `<linearGradient id="background" x2=".3" y2="1"><stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/></linearGradient><rect width="100%" height="100%" fill="url(#background)"/>`;
}

/** Parses artwork on a gradient into markup for `renderArtwork`. */
export const pictureSchema = z
  .strictObject({ background: z.tuple([hexColorSchema, hexColorSchema]), svg: textSchema })
  .transform(({ background, svg }) => drawBackground(background) + svg);
