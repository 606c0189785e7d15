import type { IconTable } from '@tawny/domain/content';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TaskInputView } from './TaskInputView';
import { TaskPrompt } from './TaskPrompt';
import type { TaskAttempt } from '../../hooks/lesson/useTaskAttempt';
import { SPACE } from '../../theme';
import { StepBody } from '../Lesson/StepBody';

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
  return (
    <View style={styles.container}>
      <View style={styles.texts}>
        <TaskPrompt prompt={task.type === 'gap' ? 'Fill in the gap' : task.prompt} />
        {body !== '' && <StepBody text={body} variant="smallProse" tone="textSecondary" />}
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
