import { basename } from 'node:path';

import { idSchema } from '@tawny/domain/content';
import type { Figure } from '@tawny/domain/figures';
import type { HubPost } from '@tawny/domain/hub';
import { z } from 'zod';

import { wordsSchema } from './compileScene';
import { bodySchema, compileEntryScene, dateSchema, type HubEntry, loadEntries } from './hubEntry';
import { memoizeLoader } from '../sources/buildContext';
import type { SourceNode } from '../sources/SourceNode';
import { createListSchema, limitCharacters } from '../sources/sourceSchemas';

export const POSTS_DIRECTORY = 'posts';

const optionSchema = limitCharacters(48);
const commonShape = {
  date: dateSchema,
  lesson: idSchema,
  also: createListSchema(idSchema).default([]),
  scene: wordsSchema.optional(),
  space: wordsSchema.optional(),
  figure: z.unknown().optional(),
};
const factSourceSchema = z.strictObject({
  ...commonShape,
  title: limitCharacters(60),
  text: bodySchema,
  series: limitCharacters(28).optional(),
});
const quizSourceSchema = z
  .strictObject({
    ...commonShape,
    quiz: limitCharacters(100),
    answer: optionSchema,
    wrong: z.array(optionSchema).min(1).max(3),
    why: bodySchema,
  })
  .refine(({ answer, wrong }) => new Set([answer, ...wrong]).size === wrong.length + 1, {
    path: ['wrong'],
    message: 'duplicate option',
  });

export type CompiledPost = HubPost & HubEntry;

async function compileStaticFigure(node: SourceNode): Promise<Figure | undefined> {
  // Few posts have a figure, and the figure libraries are slow to load.
  const { compileFigure, figureSourceSchema } = await import('../figures');
  const source = node.parseValue(figureSourceSchema);
  const figure = source && (await node.captureProblems(() => compileFigure(source)));
  if (figure?.kind === 'interactive') {
    node.reportProblem('expected a figure without sliders');
  }
  return figure;
}

function createTextFields(
  source: z.infer<typeof factSourceSchema | typeof quizSourceSchema>,
  subjectId: string,
): Pick<HubPost, 'kind' | 'title' | 'body' | 'quiz' | 'seriesId' | 'series'> {
  if ('quiz' in source) {
    const { quiz, answer, wrong, why } = source;
    return { kind: 'quiz', title: quiz, body: why, quiz: { options: [answer, ...wrong], answer } };
  }
  const { title, text, series } = source;
  if (series === undefined) {
    return { kind: 'fact', title, body: text };
  }
  const seriesId = `${subjectId}/${series.toLowerCase()}`;
  return {
    kind: 'series',
    title,
    body: text,
    seriesId,
    series: { title: series, partNumber: 1, partCount: 1 },
  };
}

async function compilePost(node: SourceNode, id: string): Promise<CompiledPost | undefined> {
  idSchema.safeParse(id).error?.issues.forEach(({ message }) => node.reportProblem(message));
  const source = node.keys.includes('quiz')
    ? node.parseValue(quizSourceSchema)
    : node.parseValue(factSourceSchema);
  const compiledScene = source && (await compileEntryScene(node, id, source));
  if (!source || !compiledScene) {
    return undefined;
  }
  const subjectId = basename(node.location.file, '.yaml');
  return {
    ...createTextFields(source, subjectId),
    ...compiledScene,
    id,
    topics: [subjectId, ...source.also],
    aiGenerated: false,
    publishedAt: source.date,
    lessonId: source.lesson,
    figure:
      source.figure === undefined ? undefined : await compileStaticFigure(node.getChild('figure')),
    location: node.location,
  };
}

function numberSeriesPart(post: CompiledPost, posts: CompiledPost[]): CompiledPost {
  if (!post.series) {
    return post;
  }
  const parts = posts.filter(({ seriesId }) => seriesId === post.seriesId);
  return {
    ...post,
    series: { ...post.series, partNumber: parts.indexOf(post) + 1, partCount: parts.length },
  };
}

/** Loads every post, selected or not, because duplicates are found across files. */
export const loadPosts = memoizeLoader(async (context): Promise<CompiledPost[]> => {
  const posts = await loadEntries(context, POSTS_DIRECTORY, compilePost);
  return posts.map((post) => numberSeriesPart(post, posts));
});
