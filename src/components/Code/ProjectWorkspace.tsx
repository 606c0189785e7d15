import { isPreviewLanguage } from '@tawny/domain/studio';
import type { SampleDatabase } from '@tawny/domain/studio';
import { useState } from 'react';
import type { ReactNode } from 'react';

import { InputSheet } from './InputSheet';
import { ResultPane } from './ResultPane';
import { RunVerdict } from './RunVerdict';
import { SignInNotice } from './SignInNotice';
import { TablesButton } from './TablesButton';
import { Workspace } from './Workspace';
import { useCodeProjects, useProjectActions } from '../../hooks/studio/useCodeProjects';
import { useCodeRunner } from '../../hooks/studio/useCodeRunner';
import { getMaxSourceLength } from '../../utils/studio/codeProjects';
import type { CodeProject } from '../../utils/studio/codeProjects';
import { Chip } from '../Chip';
import { Glyph } from '../Glyph';

interface ProjectWorkspaceProps {
  project: CodeProject;
  database: SampleDatabase;
}

export function ProjectWorkspace({ project, database }: ProjectWorkspaceProps): ReactNode {
  const { id, language, source, stdin } = project;
  const maxLength = getMaxSourceLength(useCodeProjects(), id);
  const { changeProject } = useProjectActions();
  const runner = useCodeRunner(id);
  const [isInputOpen, setIsInputOpen] = useState(false);
  const openInput = (): void => setIsInputOpen(true);
  const saveSource = (newSource: string): void => changeProject(id, { source: newSource });

  function runProject(): void {
    setIsInputOpen(false);
    void runner.startRun({ language, source, stdin: language === 'sql' ? database.script : stdin });
  }

  return (
    <>
      <Workspace
        codeDocument={{ id, language, source, maxLength, onSourceChange: saveSource }}
        runner={runner}
        onRun={runProject}
        renderBrief={(isEditing) => !isEditing && <SignInNotice language={language} />}
        pane={
          <ResultPane language={language} runner={runner}>
            <RunVerdict runner={runner} onAddInput={openInput} />
          </ResultPane>
        }
        actions={
          language === 'sql' ? (
            <TablesButton database={database} isLabelVisible />
          ) : (
            !isPreviewLanguage(language) && (
              <Chip
                label="Input"
                leading={<Glyph name="chatbox-ellipses-outline" size={18} />}
                onPress={openInput}
              />
            )
          )
        }
      />
      <InputSheet
        isVisible={isInputOpen}
        stdin={stdin}
        onChange={(newStdin) => changeProject(id, { stdin: newStdin })}
        onRun={runProject}
        onClose={() => setIsInputOpen(false)}
      />
    </>
  );
}
