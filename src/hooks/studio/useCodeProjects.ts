import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import { useStores } from '../../context/StoresContext';
import { addProject, removeProject, updateProject } from '../../utils/studio/codeProjects';
import type { CodeProject, ProjectChanges } from '../../utils/studio/codeProjects';

interface ProjectActions {
  /** Returns the new project's id, or undefined when the projects are at their limit. */
  createProject: (fields: Omit<CodeProject, 'id' | 'updatedAt'>) => string | undefined;
  changeProject: (projectId: string, changes: ProjectChanges) => void;
  deleteProject: (projectId: string) => void;
}

export function useCodeProjects(): CodeProject[] {
  return useStore(useStores().codeProjects).projects;
}

export function useProjectActions(): ProjectActions {
  const { clock } = useServices();
  const store = useStores().codeProjects;
  return {
    createProject(fields) {
      const updatedAt = clock.getNow().getTime();
      const id = `${updatedAt}-${store.getState().projects.length}`;
      const projects = addProject(store.getState().projects, { ...fields, id, updatedAt });
      if (projects) store.updateState(() => ({ projects }));
      return projects && id;
    },
    changeProject: (projectId, changes) =>
      store.updateState(({ projects }) => ({
        projects: updateProject(projects, projectId, changes, clock.getNow()),
      })),
    deleteProject: (projectId) =>
      store.updateState(({ projects }) => ({ projects: removeProject(projects, projectId) })),
  };
}
