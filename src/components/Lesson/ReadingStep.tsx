import type { CoursePack, Step, Tint } from '@tawny/domain/content';
import { stripInlineMarkup } from '@tawny/domain/text';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';

import { RevealCard } from './RevealCard';
import { StepFooter } from './StepFooter';
import { StepLayout } from './StepLayout';
import { useTheme } from '../../context/ThemeContext';
import { RADIUS, SPACE } from '../../theme';
import { AppText } from '../AppText';
import { Illustration } from '../Illustration';
import { StepMediaView } from '../Media/StepMediaView';
import { RichText } from '../RichText';

const ICON_WINDOW_HEIGHT_FRACTION = 0.12;

interface ReadingStepProps {
  step: Step;
  pack: CoursePack;
  tint: Tint;
  /** A small line above the step's title. */
  overline: string | undefined;
  isCompleted: boolean;
  onContinue: () => void;
  onBack?: () => void;
}

/** A text, graphic, formula or audio step. */
export function ReadingStep({
  step,
  pack,
  tint,
  overline,
  isCompleted,
  onContinue,
  onBack,
}: ReadingStepProps): ReactNode {
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const { title, body, icon, reveal = '', mediaRef } = step;
  const [isRevealed, setIsRevealed] = useState(isCompleted || reveal === '');

  function revealAnswer(): void {
    setIsRevealed(true);
    AccessibilityInfo.announceForAccessibility(stripInlineMarkup(reveal));
  }

  return (
    <StepLayout
      footer={
        <StepFooter
          label={isRevealed ? 'Continue' : 'Show the answer'}
          onPress={isRevealed ? onContinue : revealAnswer}
          onBack={onBack}
        />
      }
    >
      {icon !== undefined && (
        <View style={[styles.banner, { backgroundColor: colors.tints[tint] }]}>
          <Illustration
            icon={pack.icons[icon]}
            size={Math.round(height * ICON_WINDOW_HEIGHT_FRACTION)}
          />
        </View>
      )}
      <View style={styles.texts}>
        {overline !== undefined && (
          <AppText variant="overline" tone="brand">
            {overline}
          </AppText>
        )}
        {title !== undefined && <RichText role="heading" variant="title" text={title} />}
        <RichText text={body} />
      </View>
      <StepMediaView pack={pack} mediaRef={mediaRef} />
      {reveal !== '' && (
        <RevealCard text={reveal} isRevealed={isRevealed} onReveal={revealAnswer} />
      )}
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  banner: { alignItems: 'center', padding: SPACE.xl, borderRadius: RADIUS.lg },
  texts: { gap: SPACE.sm },
});
