import { useState } from 'react';
import type { ReactNode } from 'react';

import { AppText } from '../../AppText';
import { SearchField } from '../../SearchField';
import { TextButton } from '../../TextButton';
import { SourceLabel } from '../../Tutor/SourceLabel';
import { useReplySource } from '../../Tutor/useReplySource';
import { ControlRow } from '../ControlRow';

interface QuestionFormProps {
  onSubmit: (question: string) => void;
}

export function QuestionForm({ onSubmit }: QuestionFormProps): ReactNode {
  const source = useReplySource();
  const [draft, setDraft] = useState('');
  const question = draft.trim();

  function submitQuestion(): void {
    if (question !== '') {
      onSubmit(question);
    }
  }

  return (
    <>
      <AppText role="heading" variant="heading">
        What are you curious about?
      </AppText>
      <ControlRow
        buttons={
          <TextButton label="Dig in" isDisabled={question === ''} onPress={submitQuestion} />
        }
      >
        <SearchField
          label="Your first question"
          value={draft}
          onChangeText={setDraft}
          onSubmitEditing={submitQuestion}
          autoCapitalize="sentences"
          autoCorrect
          enterKeyHint="go"
        />
      </ControlRow>
      <SourceLabel source={source} />
    </>
  );
}
