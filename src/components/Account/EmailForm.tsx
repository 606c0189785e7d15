import { useMutation } from '@tanstack/react-query';
import { emailSchema } from '@tawny/domain/api';
import { useState } from 'react';
import type { ReactNode } from 'react';

import { AppText } from '../AppText';
import { FormMessage } from '../FormMessage';
import { OutlinedField } from '../OutlinedField';
import { PrimaryButton } from '../PrimaryButton';
import { describeFailure } from './describeFailure';
import { FormHeading } from './FormHeading';

const DEFAULT_REASON = 'Keep your progress, collection and owl on all your devices.';
const INVALID_EMAIL_MESSAGE = 'Enter an email address like name@example.com.';

interface EmailFormProps {
  initialEmail: string;
  reason: string | undefined;
  onSubmit: (email: string) => Promise<void>;
}

export function EmailForm({ initialEmail, reason, onSubmit }: EmailFormProps): ReactNode {
  const [text, setText] = useState(initialEmail);
  const [isInvalid, setIsInvalid] = useState(false);
  const submission = useMutation({ mutationFn: onSubmit });

  function submitEmail(): void {
    const { data: email } = emailSchema.safeParse(text);
    setIsInvalid(email === undefined);
    if (email !== undefined && !submission.isPending) {
      submission.mutate(email);
    }
  }

  function changeText(nextText: string): void {
    setText(nextText);
    setIsInvalid(false);
  }

  return (
    <>
      <FormHeading title="Sign in">{reason ?? DEFAULT_REASON}</FormHeading>
      <OutlinedField
        label="Email"
        value={text}
        errorMessage={isInvalid ? INVALID_EMAIL_MESSAGE : undefined}
        onChangeText={changeText}
        onSubmitEditing={submitEmail}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        submitBehavior="submit"
      />
      {submission.error && !isInvalid && (
        <FormMessage kind="error" message={describeFailure(submission.error)} />
      )}
      <PrimaryButton label="Email me a code" isBusy={submission.isPending} onPress={submitEmail} />
      <AppText variant="caption" tone="textSecondary" isCentered>
        New here? This creates your account. There’s no password, and we only ever email you codes.
      </AppText>
    </>
  );
}
