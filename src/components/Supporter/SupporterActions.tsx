import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useStores } from '../../context/StoresContext';
import { SUPPORTER_PRODUCT_ID } from '../../services/Billing';
import type { Billing } from '../../services/Billing';
import { AppText } from '../AppText';
import { FormMessage } from '../FormMessage';
import { PrimaryButton } from '../PrimaryButton';
import { TextButton } from '../TextButton';

interface SupporterActionsProps {
  billing: Billing;
}

/** Shown until the learner is a supporter. */
export function SupporterActions({ billing }: SupporterActionsProps): ReactNode {
  const { entitlements } = useStores();

  async function runAction(action: 'purchase' | 'restore'): Promise<void> {
    const result =
      action === 'purchase'
        ? await billing.purchase(SUPPORTER_PRODUCT_ID)
        : { entitlementIds: await billing.restore() };
    if ('entitlementIds' in result) {
      entitlements.updateState(() => ({ entitlementIds: result.entitlementIds }));
    }
  }

  const {
    mutate,
    variables: lastAction,
    isPending,
    isError,
    isSuccess,
  } = useMutation({ mutationFn: runAction });

  return (
    <>
      {isError && (
        <FormMessage
          kind="error"
          message="The store couldn’t finish that. Try again in a moment."
        />
      )}
      {isSuccess && lastAction === 'restore' && (
        <FormMessage kind="info" message="This store account has no purchase to restore." />
      )}
      <PrimaryButton
        label="Become a supporter"
        isBusy={isPending}
        onPress={() => mutate('purchase')}
      />
      <AppText variant="caption" tone="textSecondary" isCentered>
        Your app store shows the price before you pay.
      </AppText>
      <TextButton
        label="Restore purchase"
        isDisabled={isPending}
        onPress={() => mutate('restore')}
      />
    </>
  );
}
