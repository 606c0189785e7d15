import type { AudioClip } from '@tawny/domain/content';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AudioClipButton } from './AudioClipButton';
import { useClipPlayback } from '../../hooks/lesson/useClipPlayback';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { SPACE } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { RichText } from '../RichText';
import { Touchable } from '../Touchable';

const FAILURE_MESSAGE = 'This couldn’t play on your device, so here it is in words.';

interface AudioCardProps {
  clips: AudioClip[];
}

export function AudioCard({ clips }: AudioCardProps): ReactNode {
  const { playingClip, hasFailed, playClip, stopPlayback } = useClipPlayback();
  const [isTextRequested, setIsTextRequested] = useState(false);
  useAnnouncement(hasFailed ? FAILURE_MESSAGE : undefined);
  return (
    <Card style={styles.card}>
      <View style={styles.clips}>
        {clips.map((clip, index) => (
          <View key={index}>
            <AudioClipButton
              label={clip.label}
              isPlaying={clip === playingClip}
              onPress={clip === playingClip ? stopPlayback : () => void playClip(clip)}
            />
            {(hasFailed || isTextRequested) && (
              <RichText text={clip.alt} variant="smallProse" style={styles.text} />
            )}
          </View>
        ))}
      </View>
      {hasFailed ? (
        <AppText role="alert" variant="smallLabel" tone="incorrect" style={styles.text}>
          {FAILURE_MESSAGE}
        </AppText>
      ) : (
        <Touchable
          aria-expanded={isTextRequested}
          onPress={() => setIsTextRequested(!isTextRequested)}
          style={styles.toggle}
        >
          <AppText variant="smallLabel" tone="textSecondary" isCentered>
            {isTextRequested ? 'Hide the text' : 'Can’t listen? Read it instead'}
          </AppText>
        </Touchable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.sm, paddingBottom: 0 },
  clips: { gap: SPACE.sm },
  text: { padding: SPACE.sm },
  toggle: { justifyContent: 'center' },
});
