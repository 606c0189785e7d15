import {
  courseSchema,
  type IconTable,
  idSchema,
  type Subject,
  subjectSchema,
} from '@tawny/domain/content';
import { z } from 'zod';

import { type BuildContext, memoizeLoader } from '../sources/buildContext';
import { compileIcons } from '../sources/compileIcons';
import { compileSource } from '../sources/compileSource';
import type { Diagnostic, SourceLocation } from '../sources/diagnostics';
import { listSourceNames } from '../sources/sourcePaths';
import {
  createEntriesSchema,
  numberSchema,
  proseSchema,
  textSchema,
} from '../sources/sourceSchemas';

export const SUBJECTS_FILE = 'subjects.yaml';
export const CURRICULUM_DIRECTORY = 'curriculum';
const COURSE_LESSON_COUNT = 10;

const subjectSourceSchema = z.strictObject({
  id: idSchema,
  name: proseSchema,
  icon: textSchema,
  tint: subjectSchema.shape.tint,
});

const courseSourceSchema = z.strictObject({
  id: idSchema,
  title: proseSchema,
  level: numberSchema.pipe(courseSchema.shape.level),
  icon: textSchema,
  goal: proseSchema,
  /** [lessonId, title] pairs. */
  lessons: createEntriesSchema(idSchema, proseSchema).refine(
    (lessons) => lessons.length === COURSE_LESSON_COUNT,
    `expected exactly ${COURSE_LESSON_COUNT} lessons`,
  ),
});

type ListEntry<Fields> = Fields & { location: SourceLocation; icons: IconTable };

export type PlannedCourse = ListEntry<z.infer<typeof courseSourceSchema>> & { subjectId: string };

interface Curriculum {
  subjects: ListEntry<Subject>[];
  /** By subject, easiest first. */
  courses: PlannedCourse[];
  lessonIds: Set<string>;
}

/** Returns the valid entries of a file that holds a list. */
async function loadList<Fields extends { icon: string }>(
  context: BuildContext,
  file: string,
  schema: z.ZodType<Fields>,
): Promise<ListEntry<Fields>[]> {
  const list = await compileSource(context, file, async (root) => {
    const entries: ListEntry<Fields>[] = [];
    for (const index of root.parseValue(z.array(z.unknown()))?.keys() ?? []) {
      const node = root.getChild(index);
      const fields = node.parseValue(schema);
      if (fields) {
        const icons = await compileIcons(node.getChild('icon'), [fields.icon]);
        entries.push({ ...fields, location: node.location, icons });
      }
    }
    return entries;
  });
  return list ?? [];
}

function findDuplicateIds(entries: { id: string; location: SourceLocation }[]): Diagnostic[] {
  const locationById = new Map<string, SourceLocation>();
  return entries.flatMap(({ id, location }) => {
    const other = locationById.get(id);
    locationById.set(id, location);
    return other
      ? { ...location, message: `duplicate id "${id}", also at ${other.file}:${other.line}` }
      : [];
  });
}

export const loadCurriculum = memoizeLoader(async (context): Promise<Curriculum> => {
  const subjects = await loadList(context, SUBJECTS_FILE, subjectSourceSchema);
  const unlistedNames = new Set(listSourceNames(context, CURRICULUM_DIRECTORY));
  const courses: PlannedCourse[] = [];
  for (const { id: subjectId } of subjects) {
    const name = `${subjectId}.yaml`;
    if (unlistedNames.delete(name)) {
      const entries = await loadList(
        context,
        `${CURRICULUM_DIRECTORY}/${name}`,
        courseSourceSchema,
      );
      entries.sort((left, right) => left.level - right.level);
      courses.push(...entries.map((entry) => ({ ...entry, subjectId })));
    }
  }

  const lessons = courses.flatMap(({ lessons, location }) =>
    lessons.map(([id]) => ({ id, location })),
  );
  context.diagnostics.push(...[subjects, courses, lessons].flatMap(findDuplicateIds));
  for (const name of unlistedNames) {
    const message = `expected <subjectId>.yaml for a valid subject in ${SUBJECTS_FILE}`;
    context.diagnostics.push({ file: `${CURRICULUM_DIRECTORY}/${name}`, line: 1, message });
  }
  return {
    subjects: subjects.map((subject, index) => ({ ...subject, order: index + 1 })),
    courses,
    lessonIds: new Set(lessons.map(({ id }) => id)),
  };
});
