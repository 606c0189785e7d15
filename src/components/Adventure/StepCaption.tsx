import type { TraceStep } from '@tawny/domain/studio';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '../../theme';
import { AppText } from '../AppText';

interface StepCaptionProps {
  /** Absent until the program has run. */
  step: TraceStep | undefined;
}

export function StepCaption({ step }: StepCaptionProps): ReactNode {
  if (!step) {
    return (
      <AppText tone="textSecondary" isCentered style={styles.caption}>
        Your owl is reading your code…
      </AppText>
    );
  }
  return (
    <AppText variant="code" tone="brand" isCentered style={styles.caption}>
      {step.commandName}(){step.returnValue !== undefined && ` is ${step.returnValue}`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  caption: { padding: SPACE.md },
});
