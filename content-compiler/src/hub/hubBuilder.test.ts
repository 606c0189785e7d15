import { composeScene, describeArtworkPack, listArtworkIds } from '@tawny/domain/hub';
import { describe, expect, it } from 'vitest';
import { stringify } from 'yaml';

import { BACKDROPS } from './backdrops';
import { compileIconScene, compileSpaceScene } from './compileScene';
import { hubBuilder } from './hubBuilder';
import { loadQuizSections } from './loadQuizSections';
import { renderHubSheets } from './previewHub';
import { SPACE_SUBJECTS } from './space/drawSpaceSubject';
import { createBuildContext } from '../sources/buildContext';
import { createContentFixture } from '../testing/contentFixture';
import { runBuilder } from '../testing/runBuilder';
import { formatWorksheet } from '../worksheet/formatWorksheet';

const POSTS_FILE = 'posts/physics.yaml';
const COMMON_FIELDS = { date: '2027-01-05', scene: 'sea octopus', lesson: 'lesson-1' };
const FACT = { ...COMMON_FIELDS, title: 'Three hearts', text: 'It has three.' };
const QUIZ = {
  ...COMMON_FIELDS,
  quiz: 'How many?',
  answer: 'Three',
  wrong: ['One'],
  why: 'Two serve the gills.',
};
const MOMENT = { title: 'Saturn', text: 'It has rings.', source: 'NASA', space: 'planet rings' };
const NUMBER_MOMENT = { ...MOMENT, space: undefined, number: '3', scene: 'sea octopus' };
const LONG_SENTENCE = 'This sentence is long enough to count as a repetition.';

function createContext({ posts = {}, moments = {}, selectedPaths = [] }) {
  const formatYaml = (value) => stringify(value, { aliasDuplicateObjects: false });
  const options = createContentFixture({
    [POSTS_FILE]: formatYaml(posts),
    'moments/2027-01.yaml': formatYaml(moments),
  });
  return createBuildContext({ ...options, selectedPaths });
}

function compileHub(sources) {
  return runBuilder(hubBuilder, createContext(sources));
}

function buildSeries(dates) {
  return Object.fromEntries(
    dates.map((date, index) => [
      `part-${index}`,
      { ...FACT, date, title: `Part ${index}`, series: 'Bodies' },
    ]),
  );
}

describe('hubBuilder', () => {
  it('numbers the parts of a series across month packs', async () => {
    const { packById } = await compileHub({
      posts: buildSeries(['2027-01-30', '2027-01-31', '2027-02-01']),
    });

    expect(packById['posts-2027-02']).toMatchObject([
      { id: 'part-2', series: { partNumber: 3, partCount: 3 } },
    ]);
  });

  it("stores a scene's artwork in the packs where the app looks for it", async () => {
    const { packById } = await compileHub({
      posts: { hearts: { ...FACT, scene: 'Sea, octopus  blue-heart' } },
    });

    const artworkIds = listArtworkIds(packById['posts-2027-01'][0].scene);

    expect(artworkIds.map((id) => packById[describeArtworkPack(id).id][id].width)).toEqual([
      900, 32, 32,
    ]);
  });

  it('compiles a figure', async () => {
    const figure = {
      alt: 'A round blue ball at rest',
      drawing: { height: 100, svg: '<circle cx="160" cy="50" r="40" fill="blue"/>' },
    };

    const { packById } = await compileHub({ posts: { ball: { ...FACT, figure } } });

    expect(packById['posts-2027-01'][0].figure).toMatchObject({ kind: 'static', alt: figure.alt });
  });

  it('prints the last scheduled dates', async () => {
    const { summaryLines } = await compileHub({
      posts: { hearts: FACT },
      moments: { '2027-01-08': MOMENT },
    });

    expect(summaryLines.join('\n')).toMatch(
      /Posts: 1;.*date: 2027-01-05[^]*Moments: 1 .*date: 2027-01-08/,
    );
  });

  it.each([
    [{ ...FACT, date: '2027-02-30' }, 'expected a date as yyyy-mm-dd'],
    [{ ...FACT, text: 'word '.repeat(61) }, 'at most 60 words, received 61'],
    [{ ...FACT, lesson: 'absent' }, 'lesson "absent" is not in the curriculum'],
    [{ ...FACT, also: 'cookery' }, 'received "cookery"'],
    [{ ...FACT, scene: 'ocean octopus' }, 'received "ocean"'],
    [{ ...FACT, scene: 'sea octopuss' }, 'close matches: octopus'],
    [{ ...FACT, scene: 'sea' }, 'expected 1 to 3 icons'],
    [{ ...FACT, scene: undefined }, 'exactly one of "scene" and "space"'],
    [{ ...FACT, series: 'Bodies' }, 'expected 3 to 5 parts'],
    [{ ...QUIZ, wrong: ['Three'] }, 'duplicate option'],
  ])('reports invalid post %#', async (post, expectedText) => {
    const { messages } = await compileHub({ posts: { post } });

    expect(messages).toEqual([expect.stringContaining(expectedText)]);
  });

  it.each([
    [{ '2027-02-01': MOMENT }, "a date in the file's month"],
    [{ '2027-01-01': { ...MOMENT, space: 'comet rings' } }, 'received "rings"'],
    [{ '2027-01-01': { ...NUMBER_MOMENT, number: undefined } }, 'expected "number" or "space"'],
    [
      { '2027-01-01': MOMENT, '2027-01-03': { ...MOMENT, title: 'Mars' } },
      '2027-01-02 has no valid moment',
    ],
    [
      { '2027-01-01': NUMBER_MOMENT, '2027-01-02': { ...NUMBER_MOMENT, title: 'Mars' } },
      'icon list "octopus" repeats',
    ],
  ])('reports invalid moments %#', async (moments, expectedText) => {
    const { messages } = await compileHub({ moments });

    expect(messages).toEqual([expect.stringContaining(expectedText)]);
  });

  it('reports a series part that is dated before the previous one', async () => {
    const { messages } = await compileHub({
      posts: buildSeries(['2027-01-02', '2027-01-01', '2027-01-03']),
    });

    expect(messages).toEqual([expect.stringMatching(/^part-1: expected a date on or after/)]);
  });

  it.each([{ title: 'Shared title' }, { text: LONG_SENTENCE }])(
    'reports %j in a selected file when another file has it',
    async (fields) => {
      const { messages } = await compileHub({
        posts: { hearts: { ...FACT, ...fields } },
        moments: { '2027-01-01': { ...MOMENT, ...fields } },
        selectedPaths: [POSTS_FILE],
      });

      expect(messages).toEqual([expect.stringMatching(/^hearts: .* repeats content\/moments/)]);
    },
  );

  it('reports quizzes whose longest option is always correct', async () => {
    const posts = Object.fromEntries(
      Array.from({ length: 11 }, (_value, index) => [
        `quiz-${index}`,
        { ...QUIZ, quiz: `Question ${index}?` },
      ]),
    );

    const { messages } = await compileHub({ posts });

    expect(messages[0]).toContain('the longest option is correct in 11 of 11');
  });
});

describe('editing tools', () => {
  it('omits the post id and the explanation from the worksheet', async () => {
    const worksheet = formatWorksheet(
      await loadQuizSections(createContext({ posts: { hearts: QUIZ } })),
    );

    expect(worksheet).toMatch(
      /^# physics: Quizzes\n\? 1 \(tap\): How many\?\n {2}a\) \w+ {2}b\) \w+$/,
    );
  });

  it('renders a sheet for the selected file only', async () => {
    const context = createContext({
      posts: { hearts: FACT },
      moments: { '2027-01-01': MOMENT },
      selectedPaths: [POSTS_FILE],
    });

    expect([...(await renderHubSheets(context)).keys()]).toEqual(['posts.physics']);
  });
});

describe('pictures', () => {
  const drawScene = ({ scene, artwork }) => composeScene(scene, artwork, 'scene');
  const spaceFeatures = [...SPACE_SUBJECTS].flatMap(([name, { features }]) =>
    name === 'moon' ? [] : features.map((feature) => [name, feature]),
  );

  it.each(Object.keys(BACKDROPS))('varies the backdrop %s by entry id', (name) => {
    const [first, second] = ['post-1', 'post-2'].map((id) =>
      drawScene(compileIconScene([name, 'owl'], id)),
    );

    expect(first).not.toBe(second);
  });

  it.each([...SPACE_SUBJECTS.keys()])('draws the subject %s with valid numbers', (name) => {
    expect(drawScene(compileSpaceScene([name], 'moment'))).not.toMatch(/NaN|undefined|--/);
  });

  it.each(spaceFeatures)('changes the subject %s with the feature %s', (name, feature) => {
    expect(drawScene(compileSpaceScene([name, feature], 'moment'))).not.toBe(
      drawScene(compileSpaceScene([name], 'moment')),
    );
  });
});
