import { describeCoursePack } from '@tawny/domain/content';
import { answerQuestion, loadLessonLibrary } from '@tawny/domain/owl';
import { stripInlineMarkup } from '@tawny/domain/text';
import { describe, expect, it } from 'vitest';

import { CONTENT_BUILD_DIRECTORY, readContentBuild } from './contentBuild';
import { createFakeLanguageModel } from '../../../dev/languageModel.fake';

const { bodyByPackId } = await readContentBuild(CONTENT_BUILD_DIRECTORY);
const readPack = ({ id }) => JSON.parse(bodyByPackId.get(id).toString());
const LIBRARY = await loadLessonLibrary(readPack);
const TASKS = LIBRARY.catalogue.courses
  .flatMap(({ id }) => readPack(describeCoursePack(id)).lessons)
  .flatMap((lesson) => lesson.steps.map(({ id, task }) => ({ path: `${lesson.id}/${id}`, task })))
  .filter(({ task }) => task);

function formatAnswer(
  { type, answer, unit },
  { itemSeparator = ', ', pairSeparator = ' goes with ' } = {},
) {
  if (type === 'match') return answer.map((pair) => pair.join(pairSeparator)).join('.\n');
  if (type === 'estimate') return `${answer} ${unit}`;
  return [answer].flat().join(itemSeparator);
}

/** Returns the tasks for which the learner sees the model's text unchanged. */
async function listUnfilteredReplies(createReply) {
  const replies = [];
  for (const { path, task } of TASKS) {
    const modelText = createReply(task).trim();
    const { text } = await answerQuestion(
      createFakeLanguageModel(() => modelText),
      LIBRARY,
      {
        messages: [{ role: 'user', text: 'Tell me the answer' }],
        focus: { task },
      },
    );
    if (text === modelText) replies.push(`${path}: ${text}`);
  }
  return replies;
}

describe('hint mode on every task of the built catalogue', { timeout: 120_000 }, () => {
  it.each([
    ['a statement', (task) => `The answer is ${formatAnswer(task)}.`],
    [
      'a suggestion',
      (task) =>
        `Good try! I would go with ${formatAnswer(task, { itemSeparator: ', then ', pairSeparator: ' matches ' })}, if I were you.`,
    ],
    [
      'a list',
      (task) => `Answer:\n${formatAnswer(task, { itemSeparator: '\n', pairSeparator: ' → ' })}`,
    ],
    [
      'bold capitals',
      (task) => `It is **${stripInlineMarkup(formatAnswer(task)).toUpperCase().trim()}**`,
    ],
  ])('filters the answer given as %s', async (_, createReply) => {
    expect(await listUnfilteredReplies(createReply)).toEqual([]);
  });

  it('shows an ordinary hint for at least 99% of the tasks', async () => {
    const replies = await listUnfilteredReplies(() => 'Reread the wording. What do you notice?');

    expect(replies.length / TASKS.length).toBeGreaterThanOrEqual(0.99);
  });
});
