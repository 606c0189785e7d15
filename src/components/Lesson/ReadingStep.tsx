import type { CoursePack, Step, Tint } from '@tawny/domain/content';
import { stripInlineMarkup } from '@tawny/domain/text';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';

import { OwlNarration } from './OwlNarration';
import { RevealCard } from './RevealCard';
import { StepBody } from './StepBody';
import { StepFooter } from './StepFooter';
import { StepLayout } from './StepLayout';
import { useTheme } from '../../context/ThemeContext';
import { useHasTwoColumns } from '../../hooks/layout/useHasTwoColumns';
import { RADIUS, SPACE } from '../../theme';
import { AppText } from '../AppText';
import { Columns } from '../Columns';
import { IconTile } from '../IconTile';
import { StepMediaView } from '../Media/StepMediaView';
import { RichText } from '../RichText';

const ICON_WINDOW_HEIGHT_FRACTION = 0.17;

interface ReadingStepProps {
  step: Step;
  pack: CoursePack;
  tint: Tint;
  lessonTitle: string;
  isFirst: boolean;
  isCompleted: boolean;
  onContinue: () => void;
  onBack?: () => void;
}

/** A text, graphic, formula or audio step. */
export function ReadingStep({
  step,
  pack,
  tint,
  lessonTitle,
  isFirst,
  isCompleted,
  onContinue,
  onBack,
}: ReadingStepProps): ReactNode {
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const { title, body, icon, reveal = '', mediaRef } = step;
  const [isRevealed, setIsRevealed] = useState(isCompleted || reveal === '');

  const hasPicture = icon !== undefined || mediaRef !== undefined;
  const isWide = useHasTwoColumns() && mediaRef !== undefined;

  function revealAnswer(): void {
    setIsRevealed(true);
    AccessibilityInfo.announceForAccessibility(stripInlineMarkup(reveal));
  }

  const content = (
    <>
      <Columns isSideBySide={isWide}>
        <View style={styles.texts}>
          {(isFirst || !hasPicture) && (
            <AppText variant="overline" tone={hasPicture ? 'brand' : 'text'}>
              {lessonTitle}
            </AppText>
          )}
          {title !== undefined && <RichText role="heading" variant="title" text={title} />}
          <StepBody text={body} />
        </View>
        {mediaRef !== undefined && <StepMediaView pack={pack} mediaRef={mediaRef} />}
      </Columns>
      {reveal !== '' && (
        <RevealCard text={reveal} isRevealed={isRevealed} onReveal={revealAnswer} />
      )}
    </>
  );

  return (
    <StepLayout
      isWide={isWide}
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
          <IconTile
            isRound
            tint={tint}
            icon={pack.icons[icon]}
            size={Math.round(height * ICON_WINDOW_HEIGHT_FRACTION)}
          />
        </View>
      )}
      {hasPicture ? content : <OwlNarration tint={tint}>{content}</OwlNarration>}
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  banner: { alignItems: 'center', padding: SPACE.md, borderRadius: RADIUS.lg },
  texts: { gap: SPACE.sm },
});
