import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { manifestSchema } from '@tawny/domain/content';
import { describe, expect, it } from 'vitest';

import { compileContent } from './compileContent';
import { writePacks } from './writePacks';
import {
  buildLessonSource,
  createContentFixture,
  HELP,
  LESSON_FILE,
  LESSON_IDS,
} from '../testing/contentFixture';

const SECOND_LESSON_FILE = 'lessons/motion/lesson-2.yaml';
const AUDIO_LESSON = buildLessonSource({
  middle: '{ text: Hear., audio: [{ label: Note, alt: One note, notes: C4 }] }',
});

function mapLessonFiles(createSource) {
  return Object.fromEntries(
    LESSON_IDS.map((id) => [`lessons/motion/${id}.yaml`, createSource(id)]),
  );
}

function readPack({ packs }, packId) {
  return JSON.parse(packs.find(({ id }) => id === packId).bytes);
}

describe('compileContent', () => {
  it('lists the catalogue and each course in a valid manifest', async () => {
    const { manifest } = await compileContent(createContentFixture());

    expect(manifestSchema.parse(manifest)).toMatchObject({
      contentVersion: 3,
      packs: expect.arrayContaining(
        ['catalogue', 'course-motion'].map((id) => expect.objectContaining({ id })),
      ),
    });
  });

  it('omits a course without a directory, and reports no problem', async () => {
    const content = await compileContent(createContentFixture(mapLessonFiles(() => undefined)));

    expect(readPack(content, 'catalogue').courses).toEqual([]);
    expect(content.diagnostics).toEqual([]);
  });

  it('puts a sound clip as MP3 in the pack that its step names', async () => {
    const content = await compileContent(createContentFixture({ [LESSON_FILE]: AUDIO_LESSON }));

    const { lessons, media } = readPack(content, 'course-motion');
    const [{ packId, clipId }] = media[lessons[0].steps[4].mediaRef].audioClips;
    const mp3 = Buffer.from(readPack(content, packId).clips[clipId], 'base64');
    expect(mp3.toString('hex', 0, 2)).toBe('fff3');
  });

  it.each([
    ['a byte-order mark', (source) => `\uFEFF${source}`],
    ['CRLF line ends', (source) => source.replaceAll('\n', '\r\n')],
    ['decomposed accents', (source) => source.normalize('NFD')],
    ['UTF-16', (source) => Buffer.from(`\uFEFF${source}`, 'utf16le')],
  ])('gives the same packs for a source with %s', async (_name, encode) => {
    const expected = await compileContent(createContentFixture({ [LESSON_FILE]: AUDIO_LESSON }));

    const actual = await compileContent(
      createContentFixture({ [LESSON_FILE]: encode(AUDIO_LESSON) }),
    );

    expect(actual.manifest).toEqual(expected.manifest);
  });

  it('gives the same manifest and diagnostics from the cache', async () => {
    const options = createContentFixture({
      [LESSON_FILE]: buildLessonSource({ closing: undefined }),
    });
    const { manifest, diagnostics } = await compileContent(options);

    expect(await compileContent(options)).toMatchObject({ manifest, diagnostics });
  });

  it.each([
    ['missing lesson files: lesson-2.yaml', { [SECOND_LESSON_FILE]: undefined }],
    ['expected <lessonId>.yaml', { 'lessons/motion/stray.yaml': '' }],
    ['no valid course has the id "stray"', { 'lessons/stray/lesson.yaml': '' }],
    ['expected an existing file', { 'posts/drafts/physics.yaml': '' }],
    ['at most 20 s, received 21.0 s', { [LESSON_FILE]: AUDIO_LESSON.replace('C4', 'C4:35') }],
    ['invalid UTF-8', { [LESSON_FILE]: Buffer.from(buildLessonSource(), 'latin1') }],
    [`repeats content/${LESSON_FILE}:6`, { [SECOND_LESSON_FILE]: buildLessonSource() }],
    [
      'the longest option is correct in 10 of 10',
      mapLessonFiles((id) =>
        buildLessonSource(
          {
            choice: `{ tap: Pick ${id}., answer: Longest, wrong: { One: No., Two: No. }, ${HELP} }`,
          },
          id,
        ),
      ),
    ],
  ])('reports "%s"', async (cause, files) => {
    const { diagnostics } = await compileContent(createContentFixture(files));

    expect(diagnostics[0].message).toContain(cause);
  });

  it('reports nothing about unselected files', async () => {
    const options = createContentFixture({
      [SECOND_LESSON_FILE]: 'steps: [',
      'lessons/motion/lesson-3.yaml': undefined,
      'curriculum/stray.yaml': '[',
    });

    const { diagnostics } = await compileContent({ ...options, selectedPaths: [LESSON_FILE] });

    expect(diagnostics).toEqual([]);
  });
});

describe('writePacks', () => {
  async function rebuildWithLesson(initialSource, editedSource) {
    const options = createContentFixture({ [LESSON_FILE]: initialSource });
    const outputDirectory = join(options.contentDirectory, 'dist');
    writePacks(await compileContent(options), outputDirectory);
    writeFileSync(join(options.contentDirectory, LESSON_FILE), editedSource);
    const writtenNames = writePacks(await compileContent(options), outputDirectory);
    return { writtenNames, outputNames: readdirSync(outputDirectory).sort() };
  }

  it('rewrites only the changed pack and the manifest', async () => {
    const editedSource = buildLessonSource({ closing: '{ text: Done! }' });

    const { writtenNames } = await rebuildWithLesson(buildLessonSource(), editedSource);

    expect(writtenNames).toEqual(['course-motion.pack', 'manifest.json']);
  });

  it('removes a pack that is no longer built', async () => {
    const { outputNames } = await rebuildWithLesson(AUDIO_LESSON, buildLessonSource());

    expect(outputNames.filter((name) => /^(audio|course)-/.test(name))).toEqual([
      'course-motion.pack',
    ]);
  });
});
