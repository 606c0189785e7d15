import type { IconTable } from '@tawny/domain/content';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TaskInputView } from './TaskInputView';
import type { TaskAttempt } from '../../hooks/useTaskAttempt';
import { SPACE } from '../../theme';
import { RichText } from '../RichText';

const MAX_TITLE_LENGTH = 60;

export interface TaskViewProps {
  attempt: TaskAttempt;
  /** Context below the prompt. */
  body?: string;
  /** A figure, formula or audio example above the input. */
  media?: ReactNode;
  /** The icons that `task.optionIcons` names. */
  icons?: IconTable;
}

export function TaskView({ attempt, body = '', media, icons = {} }: TaskViewProps): ReactNode {
  const { task } = attempt;
  const heading = task.type === 'gap' ? 'Fill in the gap' : task.prompt;
  return (
    <View style={styles.container}>
      <View style={styles.texts}>
        <RichText
          role="heading"
          text={heading}
          variant={heading.length <= MAX_TITLE_LENGTH ? 'title' : 'heading'}
        />
        {body !== '' && <RichText text={body} variant="smallProse" tone="textSecondary" />}
      </View>
      {media}
      <TaskInputView attempt={attempt} icons={icons} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACE.lg },
  texts: { gap: SPACE.sm },
});
