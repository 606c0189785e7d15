import { buildTextStep } from '@tawny/domain/testing';
import { act, screen, waitFor } from '@testing-library/react-native';

import { openLesson } from '../../testing/lessonActions';
import { recordAnnouncements } from '../../testing/recordAnnouncements';
import { pressControl } from '../../testing/renderApp';

const SOUND = { id: 'octave', base64Mp3: 'SUQz' };
const UTTERANCE = { text: 'año', language: 'es-ES' };
const AUDIO_CLIPS = [
  {
    kind: 'sound',
    label: 'Octave',
    alt: 'A low note, then a high one.',
    packId: 'audio-motion',
    clipId: SOUND.id,
  },
  { kind: 'speech', label: 'Year', alt: 'AH-nyo', ...UTTERANCE },
];

function openAudioStep(clips = { [SOUND.id]: SOUND.base64Mp3 }) {
  return openLesson(
    [buildTextStep({ kind: 'audio', mediaRef: 'clips' }), buildTextStep({ id: 'summary' })],
    {
      media: { clips: { audioClips: AUDIO_CLIPS } },
      packs: { 'audio-motion': { clips } },
    },
  );
}

describe('an audio step', () => {
  it('reads no audio pack before a clip is played', async () => {
    const { bundledContent } = await openAudioStep();

    expect(bundledContent.readPackIds).not.toContain('audio-motion');
  });

  it.each([
    ['Play Octave', SOUND],
    ['Play Year', UTTERANCE],
  ])('outputs the clip on "%s"', async (name, expected) => {
    const { audio } = await openAudioStep();

    await pressControl(name);

    expect(audio.listActiveSources()).toEqual([expected]);
  });

  it('plays one clip at a time', async () => {
    const { audio } = await openAudioStep();
    await pressControl('Play Octave');

    await pressControl('Play Year');

    expect(audio.listActiveSources()).toEqual([UTTERANCE]);
    expect(screen.getByRole('button', { name: 'Stop Year' })).toBeOnTheScreen();
  });

  it.each(['Stop Octave', 'Continue', 'Close lesson'])('stops on "%s"', async (name) => {
    const { audio } = await openAudioStep();
    await pressControl('Play Octave');

    await pressControl(name);

    await waitFor(() => expect(audio.listActiveSources()).toEqual([]));
  });

  it('offers a clip again when it has ended', async () => {
    const { audio } = await openAudioStep();
    await pressControl('Play Octave');

    await act(async () => audio.finishPlayback());

    expect(screen.getByRole('button', { name: 'Play Octave' })).toBeOnTheScreen();
  });

  it('announces a failed playback to screen readers', async () => {
    const { audio } = await openAudioStep();
    audio.isFailing = true;

    const announcements = await recordAnnouncements(() => pressControl('Play Year'));

    expect(announcements).toEqual([expect.stringContaining('couldn’t play')]);
  });

  it('shows the text alternative when playback fails', async () => {
    const { audio } = await openAudioStep();
    audio.isFailing = true;

    await pressControl('Play Year');

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t play/);
    expect(screen.getByText('AH-nyo')).toBeOnTheScreen();
  });

  it('shows the text alternative when the pack lacks the clip', async () => {
    await openAudioStep({});

    await pressControl('Play Octave');

    expect(screen.getByText('A low note, then a high one.')).toBeOnTheScreen();
  });

  it('shows the text alternative on request', async () => {
    await openAudioStep();

    await pressControl('Can’t listen? Read it instead');

    expect(screen.getByText('A low note, then a high one.')).toBeOnTheScreen();
  });
});
