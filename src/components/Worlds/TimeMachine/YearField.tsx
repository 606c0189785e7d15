import { formatYear, MIN_YEAR, parseYear } from '@tawny/domain/timeMachine';
import type { YearProblem } from '@tawny/domain/timeMachine';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { FormMessage } from '../../FormMessage';
import { SearchField } from '../../SearchField';
import { TextButton } from '../../TextButton';
import { ControlRow } from '../ControlRow';

const MESSAGE_BY_PROBLEM: Record<YearProblem, string> = {
  malformed: 'Type a year such as 1066, 44 BC or -44.',
  ambiguous: 'Use just one of a sign, BC or AD.',
  zero: 'There was no year 0. After 1 BCE came 1 CE.',
  tooEarly: `The time machine goes back to ${formatYear(MIN_YEAR)}.`,
  future: 'That year hasn’t happened yet.',
};

interface YearFieldProps {
  maxYear: number;
  onSubmit: (year: number) => void;
  /** Shown beside the field while it is empty. */
  buttons: ReactNode;
}

export function YearField({ maxYear, onSubmit, buttons }: YearFieldProps): ReactNode {
  const [draft, setDraft] = useState<{ text: string; problem?: YearProblem }>({ text: '' });

  function submitDraft(): void {
    const { year, problem } = parseYear(draft.text, maxYear);
    if (year === undefined) {
      setDraft({ ...draft, problem });
      return;
    }
    setDraft({ text: '' });
    Keyboard.dismiss();
    onSubmit(year);
  }

  return (
    <>
      <ControlRow
        buttons={draft.text === '' ? buttons : <TextButton label="Travel" onPress={submitDraft} />}
      >
        <SearchField
          label="Type a year"
          placeholder="Type a year, like 44 BC"
          value={draft.text}
          onChangeText={(text) => setDraft({ text })}
          onSubmitEditing={submitDraft}
          submitBehavior="submit"
          enterKeyHint="go"
          keyboardType="numbers-and-punctuation"
        />
      </ControlRow>
      {draft.problem && <FormMessage kind="error" message={MESSAGE_BY_PROBLEM[draft.problem]} />}
    </>
  );
}
