import type { OwlMessage } from '@tawny/domain/api';
import { OFFERED_TOPIC_COUNT } from '@tawny/domain/rabbitHole';
import { z } from 'zod';

/** With replies of 600 tokens, these keep the store below Android's limit of 2 MB for one key. */
export const MAX_TRAIL_COUNT = 20;
export const MAX_STEP_COUNT = 30;

const stepSchema = z.object({
  topic: z.string(),
  answer: z.string(),
  source: z.enum(['device', 'cloud']),
  lessonIds: z.array(z.string()),
  nextTopics: z.array(z.string()),
});

export const topicTrailSchema = z.array(stepSchema);

export type TopicStep = z.infer<typeof stepSchema>;
export type TopicTrail = TopicStep[];

/** Returns `OFFERED_TOPIC_COUNT` different `candidates`, preferring those not in `visitedTopics`. */
export function selectNextTopics(candidates: string[], visitedTopics: string[]): string[] {
  const visitedKeys = new Set(visitedTopics.map((topic) => topic.toLowerCase()));
  const topics = [...new Map(candidates.map((topic) => [topic.toLowerCase(), topic])).values()];
  const isVisited = (topic: string): boolean => visitedKeys.has(topic.toLowerCase());
  return [...topics.filter((topic) => !isVisited(topic)), ...topics.filter(isVisited)].slice(
    0,
    OFFERED_TOPIC_COUNT,
  );
}

/** The conversation that asks about `topic` after `trail`. The first topic is the learner's own text. */
export function createTrailMessages(trail: TopicTrail, topic: string): OwlMessage[] {
  const createQuestion = (text: string, index: number): OwlMessage => ({
    role: 'user',
    text: index === 0 || text.endsWith('?') ? text : `Tell me about this: ${text}`,
  });
  return [
    ...trail.flatMap((step, index): OwlMessage[] => [
      createQuestion(step.topic, index),
      { role: 'assistant', text: step.answer },
    ]),
    createQuestion(topic, trail.length),
  ];
}

/** A step after a full trail starts a new one. */
export function appendStep(trail: TopicTrail, step: TopicStep): TopicTrail {
  return trail.length < MAX_STEP_COUNT ? [...trail, step] : [step];
}

/** Puts `trail` first and removes the trail that it extends. The trail that it branches from stays. */
export function saveTrail(trails: TopicTrail[], trail: TopicTrail): TopicTrail[] {
  const isPrefix = (other: TopicTrail): boolean =>
    other.every(
      ({ topic, answer }, index) => topic === trail[index]?.topic && answer === trail[index].answer,
    );
  return [trail, ...trails.filter((other) => !isPrefix(other))].slice(0, MAX_TRAIL_COUNT);
}
