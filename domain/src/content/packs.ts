import { z } from 'zod';

import { courseSchema, subjectSchema } from './catalogueSchema';
import { iconTableSchema } from './iconSchema';
import { lessonSchema } from './lessonSchema';
import { stepMediaSchema } from './mediaSchema';

/** Pairs a pack's id with the schema that parses it. */
export interface PackDescriptor<Pack> {
  id: string;
  schema: z.ZodType<Pack>;
}

const cataloguePackSchema = z.object({
  subjects: z.array(subjectSchema),
  /** Within a subject, easiest first. */
  courses: z.array(courseSchema),
  icons: iconTableSchema,
});

const coursePackSchema = z.object({
  lessons: z.array(lessonSchema),
  /** By `Step.mediaRef`. */
  media: z.record(z.string(), stepMediaSchema),
  /** SVG path data by glyph id, shared by the pack's formulas. */
  glyphs: z.record(z.string(), z.string()),
  icons: iconTableSchema,
});

const audioPackSchema = z.object({
  /** Base64-encoded MP3 data by clip id. */
  clips: z.record(z.string(), z.string()),
});

export type CataloguePack = z.infer<typeof cataloguePackSchema>;
export type CoursePack = z.infer<typeof coursePackSchema>;
type AudioPack = z.infer<typeof audioPackSchema>;

export const CATALOGUE_PACK: PackDescriptor<CataloguePack> = {
  id: 'catalogue',
  schema: cataloguePackSchema,
};

export function describeCoursePack(courseId: string): PackDescriptor<CoursePack> {
  return { id: `course-${courseId}`, schema: coursePackSchema };
}

/** Sound clips are in packs of their own, so that opening a lesson parses no audio data. */
export function describeAudioPack(packId: string): PackDescriptor<AudioPack> {
  return { id: packId, schema: audioPackSchema };
}
