import { describeFocus } from './describeFocus';
import { FOLLOW_UP_INSTRUCTIONS } from './followUpTopics';
import type { ModelMessage } from './languageModel';
import type { OwlFocus } from './owlFocus';
import { estimateTokenCount, truncateToTokenCount } from './tokenBudget';
import type { OwlMessage } from '../api';
import type { Lesson } from '../content';

export const MAX_REPLY_TOKEN_COUNT = 600;
/** With the reply and the chat template's own tokens, this fits the on-device context of 4,096. */
const MAX_PROMPT_TOKEN_COUNT = 3200;
const MAX_HISTORY_TOKEN_COUNT = 900;
const MAX_LESSON_TOKEN_COUNT = 500;

const PERSONA_INSTRUCTIONS = `You are Tawny, the calm and kind owl tutor in a learning app for all ages. Answer any question accurately, in the learner's language and in at most 120 plain words. Use short paragraphs without headings, links or LaTeX. Rely on the lessons below where they fit, otherwise on general knowledge, and say so when you are unsure. Gently decline anything harmful.`;

function describeLesson({ title, takeaway, steps }: Lesson): string {
  const paragraphs = steps
    .filter(({ task }) => !task)
    .flatMap(({ body, reveal }) => [body, reveal]);
  const text = `\n\nLesson "${title}": ${takeaway}\n${paragraphs.filter(Boolean).join(' ')}`;
  return truncateToTokenCount(text, MAX_LESSON_TOKEN_COUNT);
}

function countMessageTokens(messages: OwlMessage[]): number {
  return messages.reduce((sum, { text }) => sum + estimateTokenCount(text), 0);
}

/** Returns the longest suffix that starts with a question and fits, or else the last question. */
function selectRecentMessages(messages: OwlMessage[], maxTokenCount: number): OwlMessage[] {
  const startIndex = messages.findIndex(
    ({ role }, index) =>
      role === 'user' && countMessageTokens(messages.slice(index)) <= maxTokenCount,
  );
  return messages.slice(startIndex === -1 ? messages.length - 1 : startIndex);
}

/** The instructions and the question are always whole. Earlier messages and lesson text give way. */
export function buildPrompt(
  messages: OwlMessage[],
  lessons: Lesson[],
  focus: OwlFocus | undefined,
): ModelMessage[] {
  const instructions = `${PERSONA_INSTRUCTIONS}\n\n${focus ? describeFocus(focus) : FOLLOW_UP_INSTRUCTIONS}`;
  const freeTokenCount = MAX_PROMPT_TOKEN_COUNT - estimateTokenCount(instructions);
  const recentMessages = selectRecentMessages(
    messages,
    Math.min(freeTokenCount, MAX_HISTORY_TOKEN_COUNT),
  );
  const lessonText = truncateToTokenCount(
    lessons.map(describeLesson).join(''),
    freeTokenCount - countMessageTokens(recentMessages),
  );
  return [
    { role: 'system', content: instructions + lessonText },
    ...recentMessages.map(({ role, text }) => ({ role, content: text })),
  ];
}
