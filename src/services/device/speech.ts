import { getAvailableVoicesAsync, speak, stop } from 'expo-speech';
import { Platform } from 'react-native';

import { findVoice } from '../../utils/audio/findVoice';
import type { Utterance } from '../AppServices';

const PRONUNCIATION_RATE = 0.85;

/** Rejects when the language has no voice, because both platforms would use the default voice. */
export async function speakText({ text, language }: Utterance, signal: AbortSignal): Promise<void> {
  const voice = findVoice(await getAvailableVoicesAsync(), language);
  if (!voice) {
    throw new Error(`no speech voice is installed for language "${language}"`);
  }
  if (signal.aborted) {
    return;
  }
  await new Promise<void>((resolve, reject) => {
    signal.addEventListener('abort', () => resolve(stop()));
    speak(text, {
      language: voice.language,
      // iOS selects its best voice by language. Android does not parse a tag that has a region.
      voice: Platform.select({ android: voice.identifier }),
      rate: PRONUNCIATION_RATE,
      onDone: () => resolve(),
      onStopped: () => resolve(),
      onError: reject,
    });
  });
}
