import { LOOP_FRAME_COUNT, MOODS } from './moods';

describe.each(Object.entries(MOODS))('the %s mood', (_name, { motions }) => {
  const animatedTracks = Object.values(motions)
    .flatMap((motion) => Object.values(motion))
    .filter((track) => track.length > 1);

  it('returns every track to its initial value at the end of the loop', () => {
    const expectedKeyframes = animatedTracks.map(([[, value]]) => [LOOP_FRAME_COUNT, value]);

    expect(animatedTracks.map((track) => track.at(-1))).toEqual(expectedKeyframes);
  });

  it('lists keyframes in strictly increasing frame order', () => {
    const frameLists = animatedTracks.map((track) => track.map(([frame]) => frame));

    const sortedLists = frameLists.map((frames) =>
      [...new Set(frames)].sort((left, right) => left - right),
    );

    expect(frameLists).toEqual(sortedLists);
  });
});

describe('the idle blink', () => {
  it('shows the lids exactly while the eyes are hidden', () => {
    const { eyes, lids } = MOODS.idle.motions;

    expect(lids.opacity).toEqual(eyes.opacity.map(([frame, opacity]) => [frame, 1 - opacity]));
  });
});
