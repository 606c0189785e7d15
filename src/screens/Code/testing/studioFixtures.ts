import { COMMAND_NAMES } from '@tawny/domain/studio';
import { fireEventAsync, screen } from '@testing-library/react-native';

const EXERCISE = {
  explanation: 'An explanation.',
  task: 'A task.',
  hint: 'A hint.',
  starter: 'starter code',
  solution: 'solution code',
};

function buildTrack(language, name) {
  return {
    language,
    name,
    description: 'A language.',
    icon: 'snake',
    tint: 'green',
    examples: [{ title: 'Hello', source: 'example code', stdin: '' }],
    lessons: [1, 2].map((number) => ({
      ...EXERCISE,
      id: `${language}-${number}`,
      title: `Lesson ${number}`,
      stdin: '',
      expectation: { kind: 'stdout', text: '42' },
    })),
  };
}

const LEVEL = {
  ...EXERCISE,
  id: 'adventure-1',
  title: 'First steps',
  grid: ['...'],
  start: { x: 0, y: 0, heading: 1 },
  goal: { x: 2, y: 0 },
  commandNames: ['move'],
};

export const STUDIO_PACKS = {
  studio: {
    tracks: [
      buildTrack('python', 'Python'),
      buildTrack('java', 'Java'),
      buildTrack('html', 'HTML'),
    ],
    database: { script: '', tables: [] },
    icons: {},
  },
  adventure: {
    chapters: [{ title: 'Steps', levels: [LEVEL] }],
    commandDescriptions: Object.fromEntries(COMMAND_NAMES.map((name) => [name, 'A command.'])),
    icons: {},
  },
};

export function buildRunEvents(stdout, result = {}) {
  return [
    { type: 'output', blocks: [{ kind: 'stdout', text: stdout }] },
    { type: 'finished', result: { status: 'success', ...result } },
  ];
}

export async function typeCode(source) {
  await fireEventAsync.changeText(await screen.findByLabelText('Code'), source);
}
