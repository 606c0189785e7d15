import { CASE_INDEX_PACK, describeCasePack } from '@tawny/domain/puzzles';
import { useState } from 'react';
import type { ReactNode } from 'react';

import { CaseList } from './CaseList';
import { CaseView } from './CaseView';
import { SceneBoundary } from '../SceneBoundary';
import { SceneLayout } from '../SceneLayout';
import { useBackInterception } from '../useBackInterception';

export function DetectiveScene(): ReactNode {
  const [caseId, setCaseId] = useState<string>();
  const closeCase = (): void => setCaseId(undefined);

  useBackInterception(caseId === undefined ? undefined : closeCase);

  return caseId === undefined ? (
    <SceneBoundary descriptor={CASE_INDEX_PACK}>
      {({ cases }) => (
        <SceneLayout
          renderStage={(stage) => <CaseList cases={cases} stage={stage} onSelect={setCaseId} />}
        />
      )}
    </SceneBoundary>
  ) : (
    <SceneBoundary descriptor={describeCasePack(caseId)}>
      {(detectiveCase) => <CaseView detectiveCase={detectiveCase} onClose={closeCase} />}
    </SceneBoundary>
  );
}
