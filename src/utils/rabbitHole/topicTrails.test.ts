import {
  appendStep,
  createTrailMessages,
  MAX_STEP_COUNT,
  MAX_TRAIL_COUNT,
  saveTrail,
  selectNextTopics,
} from './topicTrails';

const buildTrail = (...topics) => topics.map((topic) => ({ topic, answer: `About ${topic}` }));

describe('selectNextTopics', () => {
  it('skips visited and repeated topics, ignoring case', () => {
    expect(selectNextTopics(['light', 'Air', 'Air', 'Eyes', 'Mars', 'Rain'], ['Light'])).toEqual([
      'Air',
      'Eyes',
      'Mars',
    ]);
  });

  it('returns three topics when too few are unvisited', () => {
    expect(selectNextTopics(['Air', 'Eyes', 'Mars'], ['Air', 'Eyes'])).toEqual([
      'Mars',
      'Air',
      'Eyes',
    ]);
  });
});

describe('createTrailMessages', () => {
  it('sends the earlier steps before the new topic', () => {
    const messages = createTrailMessages(buildTrail('sky'), 'Air');

    expect(messages.map(({ text }) => text)).toEqual([
      'sky',
      'About sky',
      'Tell me about this: Air',
    ]);
  });
});

describe('appendStep', () => {
  it('starts a new trail after MAX_STEP_COUNT steps', () => {
    const [step] = buildTrail('Air');

    expect(appendStep(Array(MAX_STEP_COUNT).fill(step), step)).toEqual([step]);
  });
});

describe('saveTrail', () => {
  it('replaces the trail that it extends', () => {
    expect(saveTrail([buildTrail('Sky')], buildTrail('Sky', 'Air'))).toEqual([
      buildTrail('Sky', 'Air'),
    ]);
  });

  it('keeps the trail that it branches from', () => {
    const [original, branch] = [buildTrail('Sky', 'Air'), buildTrail('Sky', 'Mars')];

    expect(saveTrail([original], branch)).toEqual([branch, original]);
  });

  it('drops the oldest trail beyond MAX_TRAIL_COUNT', () => {
    const trails = Array.from({ length: MAX_TRAIL_COUNT }, (_, index) =>
      buildTrail(`Topic ${index}`),
    );

    expect(saveTrail(trails, buildTrail('Sky'))).toEqual([
      buildTrail('Sky'),
      ...trails.slice(0, -1),
    ]);
  });
});
