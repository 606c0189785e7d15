import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { CodeForm } from '../../components/Account/CodeForm';
import { ConflictForm } from '../../components/Account/ConflictForm';
import { EmailForm } from '../../components/Account/EmailForm';
import { SignInLayout } from '../../components/Account/SignInLayout';
import { useStores } from '../../context/StoresContext';
import { useSignIn } from '../../hooks/account/useSignIn';
import type { ScreenProps } from '../../navigation/types';

/** Returns to the screen that opened it, which stays mounted, or continues onboarding. */
export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>): ReactNode {
  const { reason, isOnboarding } = route.params ?? {};
  const account = useStore(useStores().account);
  const isFinished = useIsFocused() && account.uid !== undefined;
  const { step, requestCode, editEmail, verifyCode, resolveConflict } = useSignIn();

  useEffect(() => {
    if (isFinished && isOnboarding) {
      navigation.replace('OnboardingSubjects');
    } else if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, isOnboarding, navigation]);

  return (
    <SignInLayout onClose={() => navigation.goBack()}>
      {step.name === 'email' && (
        <EmailForm
          initialEmail={step.email ?? account.email ?? ''}
          reason={reason}
          onSubmit={requestCode}
        />
      )}
      {step.name === 'code' && (
        <CodeForm
          email={step.email}
          onSubmit={(code) => verifyCode(step.email, code)}
          onResend={() => requestCode(step.email)}
          onEditEmail={() => editEmail(step.email)}
        />
      )}
      {step.name === 'conflict' && (
        <ConflictForm
          conflict={step.conflict}
          onSubmit={(choice) => resolveConflict(step.conflict, choice)}
        />
      )}
    </SignInLayout>
  );
}
