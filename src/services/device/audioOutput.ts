import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import type { AudioOutput, Sound } from '../AppServices';
import { speakText } from './speech';

/** Playback always follows a tap, so it ignores the silent switch and only ducks other apps. */
function configureAudioSession(): Promise<void> {
  return setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
}

async function playUri(uri: string, signal: AbortSignal): Promise<void> {
  if (signal.aborted) {
    return;
  }
  const player = createAudioPlayer({ uri });
  try {
    await new Promise<void>((resolve, reject) => {
      signal.addEventListener('abort', () => resolve());
      player.addListener('playbackStatusUpdate', ({ error, didJustFinish }) => {
        if (error) {
          reject(new Error(`audio player reported error "${error}"`));
        } else if (didJustFinish) {
          resolve();
        }
      });
      player.play();
    });
  } finally {
    // `remove` only unregisters the player: it neither stops it nor frees the native object.
    player.pause();
    player.remove();
    player.release();
  }
}

export function createAudioOutput(createSoundUri: (sound: Sound) => string): AudioOutput {
  return {
    playSound: async (sound, signal) => {
      await configureAudioSession();
      await playUri(createSoundUri(sound), signal);
    },
    speakText: async (utterance, signal) => {
      await configureAudioSession();
      await speakText(utterance, signal);
    },
  };
}
