import { GAP_MARKER } from '@tawny/domain/content';
import { stripInlineMarkup } from '@tawny/domain/text';
import { Fragment } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { getOptionColors } from './optionColors';
import { useTheme } from '../../context/ThemeContext';
import { FONT_FAMILY } from '../../theme';
import type { CheckedAnswer } from '../../utils/lesson/lessonSession';
import { Card } from '../Card';
import { RichText } from '../RichText';

const EMPTY_GAP = '_______';
/** Nested text cannot have padding. */
const NO_BREAK_SPACE = '\u00A0';

interface GapSentenceProps {
  prompt: string;
  gapText: string;
  status: CheckedAnswer['status'] | undefined;
}

export function GapSentence({ prompt, gapText, status }: GapSentenceProps): ReactNode {
  const { colors } = useTheme();
  const { backgroundColor, color } = getOptionColors(colors, status, true);

  function renderSpan(spanText: string): ReactNode {
    return spanText.split(GAP_MARKER).map((part, index) => (
      <Fragment key={index}>
        {index > 0 && (
          <Text style={[styles.gap, { backgroundColor, color }]}>
            {NO_BREAK_SPACE + (gapText || EMPTY_GAP) + NO_BREAK_SPACE}
          </Text>
        )}
        {part}
      </Fragment>
    ));
  }

  return (
    <Card>
      <RichText
        role="heading"
        aria-label={stripInlineMarkup(prompt)
          .split(GAP_MARKER)
          .join(gapText || 'blank')}
        text={prompt}
        renderSpan={renderSpan}
        style={styles.sentence}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  sentence: { lineHeight: 31 },
  gap: { fontFamily: FONT_FAMILY.proseBold },
});
