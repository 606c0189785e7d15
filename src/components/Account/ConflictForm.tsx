import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { ReactNode } from 'react';

import type { AccountConflict, ConflictChoice } from '../../hooks/account/useSignIn';
import { listRemovals } from '../../utils/account/listRemovals';
import { FormMessage } from '../FormMessage';
import { PrimaryButton } from '../PrimaryButton';
import { TextButton } from '../TextButton';
import { DangerButton } from './DangerButton';
import { describeFailure } from './describeFailure';
import { FormHeading } from './FormHeading';
import { OutcomeList } from './OutcomeList';

interface ConflictFormProps {
  conflict: AccountConflict;
  onSubmit: (choice: ConflictChoice) => Promise<void>;
}

export function ConflictForm({ conflict, onSubmit }: ConflictFormProps): ReactNode {
  const { email, localRecords, cloudRecords } = conflict;
  const [isConfirmingReplace, setIsConfirmingReplace] = useState(false);
  const { mutate, isPending, error } = useMutation({ mutationFn: onSubmit });
  const errorMessage = error && <FormMessage kind="error" message={describeFailure(error)} />;

  if (isConfirmingReplace) {
    const removals = listRemovals(localRecords, cloudRecords);
    return (
      <>
        <FormHeading title="Replace what’s here?">
          This device will show only the progress of {email}. The other account keeps whatever it
          has synced.
        </FormHeading>
        {removals.length > 0 && (
          <OutcomeList title="Removed from this device" kind="removed" items={removals} />
        )}
        {errorMessage}
        <DangerButton label="Replace" isBusy={isPending} onPress={() => mutate('replace')} />
        <TextButton
          label="Go back"
          isDisabled={isPending}
          onPress={() => setIsConfirmingReplace(false)}
        />
      </>
    );
  }
  return (
    <>
      <FormHeading title="Two sets of progress">
        This device has progress from another account, and {email} has its own. Merging keeps both
        in this account.
      </FormHeading>
      {errorMessage}
      <PrimaryButton label="Merge them" isBusy={isPending} onPress={() => mutate('merge')} />
      <TextButton
        label="Replace this device’s progress"
        isDisabled={isPending}
        onPress={() => setIsConfirmingReplace(true)}
      />
    </>
  );
}
