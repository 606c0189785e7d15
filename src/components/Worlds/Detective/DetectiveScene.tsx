import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { CASE_INDEX_PACK, describeCasePack } from '@tawny/domain/puzzles';
import { useState } from 'react';
import type { ReactNode } from 'react';

import { CaseList } from './CaseList';
import { CaseView } from './CaseView';
import { SceneBoundary } from '../SceneBoundary';
import { SceneLayout } from '../SceneLayout';

export function DetectiveScene(): ReactNode {
  const navigation = useNavigation();
  const [caseId, setCaseId] = useState<string>();
  const closeCase = (): void => setCaseId(undefined);

  // Going back from a case returns to the list. Any other navigation, such as a deep link, proceeds.
  usePreventRemove(caseId !== undefined, ({ data: { action } }) =>
    ['GO_BACK', 'POP'].includes(action.type) ? closeCase() : navigation.dispatch(action),
  );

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
