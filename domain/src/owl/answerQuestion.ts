import { buildPrompt, MAX_REPLY_TOKEN_COUNT } from './buildPrompt';
import { filterReply } from './filterReply';
import { splitFollowUpTopics } from './followUpTopics';
import { type LanguageModel, LanguageModelError } from './languageModel';
import { type LessonLibrary, readLesson } from './lessonLibrary';
import { isHintMode, type OwlFocus } from './owlFocus';
import type { OwlMessage, OwlReply } from '../api';
import type { Lesson } from '../content';
import { type LessonIndex, searchLessons } from '../search';

const RELATED_LESSON_COUNT = 3;

export interface OwlQuestion {
  /** The conversation, ending with the learner's question. */
  messages: OwlMessage[];
  focus?: OwlFocus;
  signal?: AbortSignal;
}

/** A follow-up such as "Why is that?" matches nothing, so it is joined to the question before it. */
function findRelatedLessonIds(index: LessonIndex, messages: OwlMessage[]): string[] {
  const [question = '', previousQuestion] = messages
    .filter(({ role }) => role === 'user')
    .map(({ text }) => text)
    .reverse();
  let matches = searchLessons(index, question);
  if (matches.length === 0 && previousQuestion) {
    matches = searchLessons(index, `${question} ${previousQuestion}`);
  }
  return matches.slice(0, RELATED_LESSON_COUNT).map(({ lessonId }) => lessonId);
}

async function retrieveLessons(
  library: LessonLibrary,
  { messages, focus }: OwlQuestion,
): Promise<Lesson[]> {
  const lessonIds = new Set([
    ...(focus?.lessonId ? [focus.lessonId] : []),
    ...(isHintMode(focus) ? [] : findRelatedLessonIds(library.index, messages)),
  ]);
  const lessons = await Promise.all([...lessonIds].map((id) => readLesson(library, id)));
  return lessons.filter((lesson) => lesson !== undefined);
}

/** The owl pipeline. The app runs it with the on-device model, and the API with the cloud model. */
export async function answerQuestion(
  model: LanguageModel,
  library: LessonLibrary,
  question: OwlQuestion,
): Promise<OwlReply> {
  const { messages, focus, signal } = question;
  const lessons = await retrieveLessons(library, question);
  const modelText = await model.generateText({
    messages: buildPrompt(messages, lessons, focus),
    maxTokenCount: MAX_REPLY_TOKEN_COUNT,
    signal,
  });
  const answer = splitFollowUpTopics(
    modelText,
    lessons.map(({ title }) => title),
  );
  if (answer.text === '') {
    throw new LanguageModelError('invalid_reply', 'The reply has no answer text');
  }
  return filterReply(
    { ...answer, lessonIds: lessons.map(({ id }) => id) },
    library.catalogue,
    focus,
  );
}
