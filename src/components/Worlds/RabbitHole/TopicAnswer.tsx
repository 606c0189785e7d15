import type { ReactNode } from 'react';

import type { TopicTrailController } from './useTopicTrail';
import { AppText } from '../../AppText';
import { Chip } from '../../Chip';
import { ChatMessageView } from '../../Tutor/ChatMessageView';
import { OwlFailureNotice } from '../../Tutor/OwlFailureNotice';
import { SourceLabel } from '../../Tutor/SourceLabel';
import { ThinkingBubble } from '../../Tutor/ThinkingBubble';

interface TopicAnswerProps {
  controller: TopicTrailController;
}

export function TopicAnswer({ controller }: TopicAnswerProps): ReactNode {
  const { trail, stepIndex, request, isPending, error, requestTopic, openTrail } = controller;
  const step = trail[stepIndex];
  const nextStep = trail[stepIndex + 1];

  function followTopic(topic: string): void {
    if (topic === nextStep?.topic) {
      openTrail(trail, stepIndex + 1);
    } else {
      requestTopic({ parentTrail: trail.slice(0, stepIndex + 1), topic });
    }
  }

  if (request) {
    return (
      <>
        <AppText role="heading" variant="heading">
          {request.topic}
        </AppText>
        {isPending ? (
          <ThinkingBubble />
        ) : (
          <OwlFailureNotice
            error={error}
            question={request.topic}
            onRetry={(options) => requestTopic({ ...request, ...options })}
          />
        )}
      </>
    );
  }
  return (
    step && (
      <>
        <AppText role="heading" variant="heading">
          {step.topic}
        </AppText>
        <SourceLabel source={step.source} />
        <ChatMessageView
          message={{ role: 'assistant', text: step.answer, lessonLinks: step.lessonIds }}
          headerSource={step.source}
        />
        {nextStep && (
          <>
            <AppText variant="overline" tone="textSecondary">
              Tunnels from here
            </AppText>
            {step.nextTopics.map((topic) => (
              <Chip
                key={topic}
                label={topic}
                isHighlighted={topic === nextStep.topic}
                onPress={() => followTopic(topic)}
              />
            ))}
          </>
        )}
      </>
    )
  );
}
