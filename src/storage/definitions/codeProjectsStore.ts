import { z } from 'zod';

import { codeProjectSchema } from '../../utils/studio/codeProjects';
import type { CodeProject } from '../../utils/studio/codeProjects';
import type { StoreDefinition } from '../storeFormat';

export const CODE_PROJECTS_STORE: StoreDefinition<{ projects: CodeProject[] }> = {
  key: 'tawny.codeProjects',
  schema: z.object({ projects: z.array(codeProjectSchema) }),
  initialState: { projects: [] },
  migrations: [],
};
