import { LANGUAGES, MAX_SOURCE_LENGTH } from '@tawny/domain/studio';
import { z } from 'zod';

/** With these limits the store stays under 0.8 MB even if every character takes three bytes. */
export const MAX_PROJECT_COUNT = 50;
export const MAX_TOTAL_SOURCE_LENGTH = 200_000;
export const MAX_PROJECT_STDIN_LENGTH = 1000;
export const MAX_PROJECT_NAME_LENGTH = 40;

export const codeProjectSchema = z.object({
  id: z.string(),
  name: z.string(),
  language: z.enum(LANGUAGES),
  source: z.string(),
  stdin: z.string(),
  updatedAt: z.int(),
});

export type CodeProject = z.infer<typeof codeProjectSchema>;
export type ProjectChanges = Partial<Pick<CodeProject, 'name' | 'source' | 'stdin'>>;

/** The length that the source of `projectId` can reach, given what the other projects use. */
export function getMaxSourceLength(projects: CodeProject[], projectId: string): number {
  const usedLength = projects
    .filter(({ id }) => id !== projectId)
    .reduce((total, { source }) => total + source.length, 0);
  return Math.min(MAX_SOURCE_LENGTH, MAX_TOTAL_SOURCE_LENGTH - usedLength);
}

function createUniqueName(projects: CodeProject[], baseName: string): string {
  const usedNames = new Set(projects.map(({ name }) => name));
  let name = baseName;
  for (let suffix = 2; usedNames.has(name); suffix += 1) {
    name = `${baseName} ${suffix}`;
  }
  return name;
}

/** Returns undefined when `project` would exceed a limit. */
export function addProject(
  projects: CodeProject[],
  project: CodeProject,
): CodeProject[] | undefined {
  const hasCapacity =
    projects.length < MAX_PROJECT_COUNT &&
    project.source.length <= getMaxSourceLength(projects, project.id);
  return hasCapacity
    ? [{ ...project, name: createUniqueName(projects, project.name) }, ...projects]
    : undefined;
}

/** Keeps the most recently changed project first. */
export function updateProject(
  projects: CodeProject[],
  projectId: string,
  changes: ProjectChanges,
  now: Date,
): CodeProject[] {
  const project = projects.find(({ id }) => id === projectId);
  return project
    ? [{ ...project, ...changes, updatedAt: now.getTime() }, ...removeProject(projects, projectId)]
    : projects;
}

export function removeProject(projects: CodeProject[], projectId: string): CodeProject[] {
  return projects.filter(({ id }) => id !== projectId);
}
