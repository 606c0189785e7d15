import type { CoursePack } from '@tawny/domain/content';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TaskInputView } from './TaskInputView';
import { TaskPrompt } from './TaskPrompt';
import { useHasTwoColumns } from '../../hooks/layout/useHasTwoColumns';
import type { TaskAttempt } from '../../hooks/lesson/useTaskAttempt';
import { SPACE } from '../../theme';
import { Columns } from '../Columns';
import { StepBody } from '../Lesson/StepBody';
import { StepLayout } from '../Lesson/StepLayout';
import { StepMediaView } from '../Media/StepMediaView';

export interface TaskViewProps {
  attempt: TaskAttempt;
  /** Context below the prompt. */
  body?: string;
  /** Holds the media of `mediaRef` and the icons that `task.optionIcons` names. */
  pack?: CoursePack;
  /** A figure, formula or audio example, shown above or beside the input. */
  mediaRef?: string;
  footer: ReactNode;
}

export function TaskView({ attempt, body = '', pack, mediaRef, footer }: TaskViewProps): ReactNode {
  const { task } = attempt;
  const hasMedia = pack !== undefined && mediaRef !== undefined;
  const isWide = useHasTwoColumns() && hasMedia;
  // A text field stays at the end of the step, which `StepScroll` keeps above the keyboard.
  const alignItems = task.options.length === 0 ? 'flex-end' : 'center';
  return (
    <StepLayout isWide={isWide} footer={footer}>
      <View style={styles.texts}>
        <TaskPrompt prompt={task.type === 'gap' ? 'Fill in the gap' : task.prompt} />
        {body !== '' && <StepBody text={body} variant="smallProse" tone="textSecondary" />}
      </View>
      <Columns isSideBySide={isWide} alignItems={alignItems}>
        {hasMedia && <StepMediaView pack={pack} mediaRef={mediaRef} />}
        <TaskInputView attempt={attempt} icons={pack?.icons ?? {}} />
      </Columns>
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  texts: { gap: SPACE.sm },
});
