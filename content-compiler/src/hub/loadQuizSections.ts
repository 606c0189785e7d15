import { basename } from 'node:path';

import { createQuizTask, groupItems } from '@tawny/domain/hub';

import { filterSelected } from './hubEntry';
import { loadPosts } from './loadPosts';
import type { BuildContext } from '../sources/buildContext';
import type { WorksheetSection } from '../worksheet/formatWorksheet';

/** Returns the quizzes of each selected posts file as one section of a worksheet. */
export async function loadQuizSections(context: BuildContext): Promise<WorksheetSection[]> {
  const quizzes = filterSelected(context, await loadPosts(context)).filter(({ quiz }) => quiz);
  return [...groupItems(quizzes, ({ location }) => location.file)].map(([file, posts]) => ({
    id: basename(file, '.yaml'),
    title: 'Quizzes',
    steps: posts.map((post) => ({
      id: post.id,
      kind: 'task',
      body: '',
      task: createQuizTask(post),
      location: post.location,
    })),
  }));
}
