import { useMutation } from '@tanstack/react-query';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@tawny/domain/api';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getFailureCode } from '../../services/api/ApiRequestError';
import { AppText } from '../AppText';
import { FormMessage } from '../FormMessage';
import { PrimaryButton } from '../PrimaryButton';
import { TextButton } from '../TextButton';
import { CodeField } from './CodeField';
import { describeFailure } from './describeFailure';
import { FormHeading } from './FormHeading';

interface CodeFormProps {
  email: string;
  onSubmit: (code: string) => Promise<void>;
  onResend: () => Promise<void>;
  onEditEmail: () => void;
}

export function CodeForm({ email, onSubmit, onResend, onEditEmail }: CodeFormProps): ReactNode {
  const [code, setCode] = useState('');
  const resend = useMutation({ mutationFn: onResend, onSuccess: () => setCode('') });
  const submission = useMutation({
    mutationFn: onSubmit,
    onError: (error) => {
      // A refused code is cleared for the next one. After any other failure it can be sent again.
      const failureCode = getFailureCode(error);
      if (failureCode === 'invalid_code' || failureCode === 'expired_code') {
        setCode('');
      }
    },
  });
  const isBusy = submission.isPending || resend.isPending;
  const error = submission.error ?? resend.error;

  function submitCode(completeCode: string): void {
    resend.reset();
    submission.mutate(completeCode);
  }

  function changeCode(nextCode: string): void {
    if (submission.isPending || nextCode === code) {
      return;
    }
    setCode(nextCode);
    if (nextCode.length === SIGN_IN_CODE_LENGTH) {
      submitCode(nextCode);
    }
  }

  function resendCode(): void {
    submission.reset();
    resend.mutate();
  }

  return (
    <>
      <FormHeading title="Check your email">
        A code, good for {SIGN_IN_CODE_LIFETIME_MINUTES} minutes, was sent to{' '}
        <AppText variant="label">{email}</AppText>
      </FormHeading>
      <CodeField code={code} onChange={changeCode} />
      {error && <FormMessage kind="error" message={describeFailure(error)} />}
      {resend.isSuccess && (
        <FormMessage kind="info" message="A new code is on its way. It may land in your spam." />
      )}
      <PrimaryButton
        label="Confirm code"
        isDisabled={code.length < SIGN_IN_CODE_LENGTH}
        isBusy={submission.isPending}
        onPress={() => submitCode(code)}
      />
      <View style={styles.alternatives}>
        <TextButton label="Change email" isDisabled={isBusy} onPress={onEditEmail} />
        <TextButton label="Send a new code" isDisabled={isBusy} onPress={resendCode} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  alternatives: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around' },
});
