import { useFocusEffect } from '@react-navigation/native';
import { describeAudioPack } from '@tawny/domain/content';
import type { AudioClip } from '@tawny/domain/content';
import { useCallback, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { usePackSource } from '../content/usePackSource';

interface ClipPlayback {
  playingClip: AudioClip | undefined;
  hasFailed: boolean;
  playClip: (clip: AudioClip) => Promise<void>;
  stopPlayback: () => void;
}

/** Plays one clip at a time, and stops it on unmount, on blur and when the app leaves the foreground. */
export function useClipPlayback(): ClipPlayback {
  const { audio } = useServices();
  const { readPack } = usePackSource();
  const controllerRef = useRef<AbortController>(null);
  const [playingClip, setPlayingClip] = useState<AudioClip>();
  const [hasFailed, setHasFailed] = useState(false);

  const stopPlayback = useCallback(() => {
    controllerRef.current?.abort();
    setPlayingClip(undefined);
  }, []);

  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', stopPlayback);
      return () => {
        subscription.remove();
        stopPlayback();
      };
    }, [stopPlayback]),
  );

  async function outputClip(clip: AudioClip, signal: AbortSignal): Promise<void> {
    if (clip.kind === 'speech') {
      return audio.speakText({ text: clip.text, language: clip.language }, signal);
    }
    const pack = await readPack(describeAudioPack(clip.packId));
    const base64Mp3 = pack.clips[clip.clipId];
    if (base64Mp3 === undefined) {
      throw new RangeError(`packId "${clip.packId}" has no clipId "${clip.clipId}"`);
    }
    return audio.playSound({ id: clip.clipId, base64Mp3 }, signal);
  }

  async function playClip(clip: AudioClip): Promise<void> {
    stopPlayback();
    const controller = new AbortController();
    controllerRef.current = controller;
    setPlayingClip(clip);
    const isSuccessful = await outputClip(clip, controller.signal).then(
      () => true,
      () => false,
    );
    if (!controller.signal.aborted) {
      setPlayingClip(undefined);
      setHasFailed(!isSuccessful);
    }
  }

  return { playingClip, hasFailed, playClip, stopPlayback };
}
