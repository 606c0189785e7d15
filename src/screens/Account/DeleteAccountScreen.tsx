import key from '@iconify-icons/fluent-emoji-flat/key';
import wavingHand from '@iconify-icons/fluent-emoji-flat/waving-hand';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { DangerButton } from '../../components/Account/DangerButton';
import { describeFailure } from '../../components/Account/describeFailure';
import { OutcomeList } from '../../components/Account/OutcomeList';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { FormMessage } from '../../components/FormMessage';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScroll } from '../../components/ScreenScroll';
import { Sheet } from '../../components/Sheet';
import { TextButton } from '../../components/TextButton';
import { useAccountServices } from '../../context/AccountContext';
import { useStores } from '../../context/StoresContext';
import type { ScreenProps } from '../../navigation/types';

const REMOVED_ITEMS = [
  'Your account and email address',
  'The online copy of your progress, collection and owl',
  'Your sign-in on every device',
];
const KEPT_ITEMS = ['Your lessons, streak, feathers and badges', 'Your collection and your owl'];

const DELETED_STATE = {
  icon: wavingHand,
  message: 'Your account is deleted',
  detail: 'Your progress is still on this device, and you can keep learning.',
};
const SIGNED_OUT_STATE = {
  icon: key,
  message: 'You were signed out',
  detail: 'Your account may already be deleted. To be sure, sign in and delete it again.',
};

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactNode {
  const { session } = useAccountServices();
  const { uid, email } = useStore(useStores().account);
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate, isPending, error } = useMutation({ mutationFn: session.deleteAccount });
  return (
    <Screen>
      <ScreenHeader title="Delete account" />
      {uid ? (
        <ScreenScroll isNarrow isShort>
          <Card>
            <OutcomeList title="Deleted for good" kind="removed" items={REMOVED_ITEMS} />
          </Card>
          <Card>
            <OutcomeList title="Stays on this device" kind="kept" items={KEPT_ITEMS} />
          </Card>
          <DangerButton label="Delete my account" onPress={() => setIsConfirming(true)} />
          <TextButton label="Keep my account" onPress={() => navigation.goBack()} />
        </ScreenScroll>
      ) : (
        <ScreenScroll>
          <EmptyState
            {...(email ? SIGNED_OUT_STATE : DELETED_STATE)}
            action={{ label: 'Done', onPress: () => navigation.goBack() }}
          />
        </ScreenScroll>
      )}
      <Sheet
        title="Delete this account?"
        isVisible={isConfirming && uid !== undefined}
        onClose={() => setIsConfirming(false)}
      >
        <AppText tone="textSecondary">
          Everything stored online for <AppText variant="label">{email}</AppText> is deleted
          straight away. This can’t be undone.
        </AppText>
        {error && <FormMessage kind="error" message={describeFailure(error)} />}
        <DangerButton label="Delete for good" isBusy={isPending} onPress={() => mutate()} />
      </Sheet>
    </Screen>
  );
}
