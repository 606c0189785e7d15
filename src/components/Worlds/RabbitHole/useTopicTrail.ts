import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useStores } from '../../../context/StoresContext';
import { useAskOwl } from '../../../hooks/tutor/useAskOwl';
import {
  appendStep,
  createTrailMessages,
  saveTrail,
  selectNextTopics,
} from '../../../utils/rabbitHole/topicTrails';
import type { TopicTrail } from '../../../utils/rabbitHole/topicTrails';

interface TopicRequest {
  /** The steps that lead to `topic`. */
  parentTrail: TopicTrail;
  topic: string;
  prefersCloud?: boolean;
}

export interface TopicTrailController {
  trail: TopicTrail;
  stepIndex: number;
  /** The request that is pending or has failed. */
  request: TopicRequest | undefined;
  isPending: boolean;
  error: unknown;
  requestTopic: (request: TopicRequest) => void;
  openTrail: (trail: TopicTrail, stepIndex?: number) => void;
}

/** A reply is saved even if the learner has opened another trail or left the scene. */
export function useTopicTrail(fallbackTopics: string[]): TopicTrailController {
  const askOwl = useAskOwl();
  const { rabbitHole } = useStores();
  const [position, setPosition] = useState<{ trail: TopicTrail; stepIndex: number }>({
    trail: [],
    stepIndex: -1,
  });

  async function extendTrail({
    parentTrail,
    topic,
    prefersCloud,
  }: TopicRequest): Promise<TopicTrail> {
    const { text, source, lessonIds, followUpTopics } = await askOwl({
      messages: createTrailMessages(parentTrail, topic),
      prefersCloud,
    });
    const visitedTopics = [...parentTrail.map((step) => step.topic), topic];
    const nextTopics = selectNextTopics([...followUpTopics, ...fallbackTopics], visitedTopics);
    const trail = appendStep(parentTrail, { topic, answer: text, source, lessonIds, nextTopics });
    rabbitHole.updateState(({ trails }) => ({ trails: saveTrail(trails, trail) }));
    return trail;
  }
  const { mutate, reset, variables, isPending, error } = useMutation({ mutationFn: extendTrail });

  function openTrail(trail: TopicTrail, stepIndex = trail.length - 1): void {
    reset();
    setPosition({ trail, stepIndex });
  }

  return {
    ...position,
    request: variables,
    isPending,
    error,
    requestTopic: (request) => mutate(request, { onSuccess: (trail) => openTrail(trail) }),
    openTrail,
  };
}
