import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BRAND, SPACE } from '../../theme';
import type { AppTextProps } from '../AppText';
import { RichText } from '../RichText';

interface StepBodyProps extends Pick<AppTextProps, 'variant' | 'tone'> {
  text: string;
}

/**
 * The paragraphs of a step. One with line breaks (verse, numbered premises) is a quotation block
 * with space between its lines, so that a wrapped line does not read as two.
 */
export function StepBody({ text, ...textProps }: StepBodyProps): ReactNode {
  return (
    <View style={styles.paragraphs}>
      {text.split('\n\n').map((paragraph, paragraphIndex) =>
        paragraph.includes('\n') ? (
          <View key={paragraphIndex} accessible style={styles.quotation}>
            {paragraph.split('\n').map((line, lineIndex) => (
              <RichText key={lineIndex} text={line} variant="smallProse" />
            ))}
          </View>
        ) : (
          <RichText key={paragraphIndex} text={paragraph} {...textProps} />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  paragraphs: { gap: SPACE.lg },
  quotation: {
    gap: SPACE.sm,
    paddingLeft: SPACE.md,
    borderLeftWidth: 3,
    borderLeftColor: BRAND.fill,
  },
});
