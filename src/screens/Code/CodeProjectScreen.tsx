import { STUDIO_PACK } from '@tawny/domain/studio';
import { useState } from 'react';
import type { ReactNode } from 'react';

import { ProjectOptions } from '../../components/Code/ProjectOptions';
import { ProjectWorkspace } from '../../components/Code/ProjectWorkspace';
import { SheetButton } from '../../components/Code/SheetButton';
import { MissingContent } from '../../components/MissingContent';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { usePack } from '../../hooks/content/usePack';
import { useCodeProjects, useProjectActions } from '../../hooks/studio/useCodeProjects';
import type { ScreenProps } from '../../navigation/types';
import type { CodeProject } from '../../utils/studio/codeProjects';

export function CodeProjectScreen({ route, navigation }: ScreenProps<'CodeProject'>): ReactNode {
  const { projectId } = route.params;
  const packQuery = usePack(STUDIO_PACK);
  const { changeProject, deleteProject } = useProjectActions();
  // Keeps the screen's content during the transition that follows a deletion.
  const [deletedProject, setDeletedProject] = useState<CodeProject>();
  const project = useCodeProjects().find(({ id }) => id === projectId) ?? deletedProject;
  if (!project) {
    return <MissingContent />;
  }

  function renderOptions(closeSheet: () => void, name: string): ReactNode {
    return (
      <ProjectOptions
        name={name}
        onRename={(newName) => {
          changeProject(projectId, { name: newName });
          closeSheet();
        }}
        onDelete={() => {
          closeSheet();
          setDeletedProject(project);
          deleteProject(projectId);
          navigation.goBack();
        }}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={project.name}
        subtitle={
          packQuery.data?.tracks.find(({ language }) => language === project.language)?.name
        }
        actions={
          <SheetButton glyph="ellipsis-horizontal" label="Rename or delete">
            {(closeSheet) => renderOptions(closeSheet, project.name)}
          </SheetButton>
        }
      />
      <QueryBoundary query={packQuery}>
        {({ database }) => <ProjectWorkspace project={project} database={database} />}
      </QueryBoundary>
    </Screen>
  );
}
