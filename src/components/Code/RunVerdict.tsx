import type { ReactNode } from 'react';

import { Verdict } from './Verdict';
import type { CodeRunner } from '../../hooks/studio/useCodeRunner';
import { describeRun } from '../../utils/studio/describeRun';
import { describeFailure } from '../Account/describeFailure';

interface RunVerdictProps {
  runner: CodeRunner;
  onAddInput?: () => void;
}

/** Says why a run did not end normally, and renders nothing when it did. */
export function RunVerdict({
  runner: { run, requestError },
  onAddInput,
}: RunVerdictProps): ReactNode {
  if (requestError) {
    return (
      <Verdict tone="incorrect" title="That didn’t run" detail={describeFailure(requestError)} />
    );
  }
  const description = run && describeRun(run);
  const action =
    run?.status === 'inputRequired' && onAddInput
      ? { label: 'Add input', onPress: onAddInput }
      : undefined;
  return description && <Verdict tone="incorrect" {...description} action={action} />;
}
