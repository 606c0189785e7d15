import type { StudioPack } from '@tawny/domain/studio';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ExampleChips } from './ExampleChips';
import { useIsSignedIn } from '../../hooks/account/useIsSignedIn';
import { JAVA_SIGN_IN_REASON } from '../../hooks/studio/useCodeRunner';
import { SPACE } from '../../theme';
import { Chip } from '../Chip';
import { FormMessage } from '../FormMessage';
import { Illustration } from '../Illustration';
import { Section } from '../Section';

interface NewProjectPickerProps {
  pack: StudioPack;
  onCreated: () => void;
}

export function NewProjectPicker({
  pack: { tracks, icons },
  onCreated,
}: NewProjectPickerProps): ReactNode {
  const isSignedIn = useIsSignedIn();
  const [selectedTrack, setSelectedTrack] = useState(tracks[0]);
  return (
    <>
      <View role="radiogroup" aria-label="Language" style={styles.languages}>
        {tracks.map((track) => (
          <Chip
            key={track.language}
            role="radio"
            aria-checked={track === selectedTrack}
            isHighlighted={track === selectedTrack}
            label={track.name}
            leading={<Illustration icon={icons[track.icon]} size={20} />}
            onPress={() => setSelectedTrack(track)}
          />
        ))}
      </View>
      {selectedTrack?.language === 'java' && !isSignedIn && (
        <FormMessage kind="info" message={JAVA_SIGN_IN_REASON} />
      )}
      {selectedTrack && (
        <Section title="Start from">
          <ExampleChips track={selectedTrack} onCreated={onCreated} />
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  languages: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
});
