import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { AppText } from '../AppText';
import { PrimaryButton } from '../PrimaryButton';
import { Sheet } from '../Sheet';
import { TextButton } from '../TextButton';

interface LeaveTestSheetProps {
  hasAnswers: boolean;
}

/** Asks before the close button, the sidebar or Android's back button discards the answers. */
export function LeaveTestSheet({ hasAnswers }: LeaveTestSheetProps): ReactNode {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction>();

  usePreventRemove(hasAnswers, ({ data }) => {
    Keyboard.dismiss();
    setPendingAction(data.action);
  });

  function closeSheet(): void {
    setPendingAction(undefined);
  }

  function leaveTest(): void {
    closeSheet();
    if (pendingAction) {
      navigation.dispatch(pendingAction);
    }
  }

  return (
    <Sheet title="Leave the test?" isVisible={pendingAction !== undefined} onClose={closeSheet}>
      <AppText tone="textSecondary">
        Your trail stays as it is, and these answers won’t be kept.
      </AppText>
      <PrimaryButton label="Keep going" onPress={closeSheet} />
      <TextButton label="Leave" onPress={leaveTest} />
    </Sheet>
  );
}
