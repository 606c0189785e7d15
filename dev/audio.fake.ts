import type { AudioOutput, Sound, Utterance } from '../src/services/AppServices';

interface FakeAudio extends AudioOutput {
  /** What is audible now. A source plays until it is aborted or `finishPlayback` is called. */
  listActiveSources(): (Sound | Utterance)[];
  finishPlayback(): void;
  /** While true, playback rejects as it does without a decoder or a voice. */
  isFailing: boolean;
}

export function createFakeAudio(): FakeAudio {
  const resolveBySource = new Map<Sound | Utterance, () => void>();

  async function playSource(source: Sound | Utterance, signal: AbortSignal): Promise<void> {
    if (audio.isFailing) {
      throw new Error('fake audio has isFailing set to true');
    }
    if (signal.aborted) {
      return;
    }
    await new Promise<void>((resolve) => {
      resolveBySource.set(source, resolve);
      signal.addEventListener('abort', () => resolve());
    });
    resolveBySource.delete(source);
  }

  const audio: FakeAudio = {
    isFailing: false,
    listActiveSources: () => [...resolveBySource.keys()],
    finishPlayback: () => resolveBySource.forEach((resolve) => resolve()),
    playSound: playSource,
    speakText: playSource,
  };
  return audio;
}
