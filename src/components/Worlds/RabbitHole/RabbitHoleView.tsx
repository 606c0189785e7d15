import type { RabbitHolePack } from '@tawny/domain/rabbitHole';
import { stripInlineMarkup } from '@tawny/domain/text';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BurrowStage } from './BurrowStage';
import { QuestionForm } from './QuestionForm';
import { SavedTrails } from './SavedTrails';
import { TopicAnswer } from './TopicAnswer';
import { useTopicTrail } from './useTopicTrail';
import { useChangeAnnouncement } from '../../../hooks/useChangeAnnouncement';
import { SPACE } from '../../../theme';
import { GlyphButton } from '../../GlyphButton';
import { SceneLayout } from '../SceneLayout';

interface RabbitHoleViewProps {
  pack: RabbitHolePack;
}

export function RabbitHoleView({ pack }: RabbitHoleViewProps): ReactNode {
  const controller = useTopicTrail(pack.fallbackTopics);
  const { trail, stepIndex, request, requestTopic, openTrail } = controller;
  const hasStarted = trail.length > 0 || request !== undefined;
  // Filling the panel keeps the stage's size independent of the answer's length.
  const minHeight = useWindowDimensions().height / 2;
  const step = request ? undefined : trail[stepIndex];
  useChangeAnnouncement(step && stripInlineMarkup(step.answer));
  return (
    <SceneLayout
      hasTextInput
      hasAboutCard={!hasStarted}
      actions={
        hasStarted && (
          <GlyphButton
            glyph="trail-sign-outline"
            label="New question and saved trails"
            onPress={() => openTrail([])}
          />
        )
      }
      renderStage={(stage) => <BurrowStage pack={pack} controller={controller} stage={stage} />}
      controls={
        hasStarted ? (
          <View style={[styles.answer, { minHeight }]}>
            <TopicAnswer controller={controller} />
          </View>
        ) : (
          <>
            <QuestionForm onSubmit={(topic) => requestTopic({ parentTrail: [], topic })} />
            <SavedTrails onOpen={openTrail} />
          </>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ answer: { gap: SPACE.sm } });
