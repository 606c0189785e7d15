import { useNavigation } from '@react-navigation/native';
import type { CodeExample, Track } from '@tawny/domain/studio';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useProjectActions } from '../../hooks/studio/useCodeProjects';
import { SPACE } from '../../theme';
import { Chip } from '../Chip';
import { FormMessage } from '../FormMessage';
import { Glyph } from '../Glyph';

interface ExampleChipsProps {
  track: Track;
  onCreated?: () => void;
}

/** Each chip creates a project from one of the track's examples and opens it. */
export function ExampleChips({ track, onCreated }: ExampleChipsProps): ReactNode {
  const navigation = useNavigation();
  const { createProject } = useProjectActions();
  const [isRefused, setIsRefused] = useState(false);

  function openExample({ title, source, stdin }: CodeExample): void {
    const projectId = createProject({ name: title, language: track.language, source, stdin });
    setIsRefused(projectId === undefined);
    if (projectId !== undefined) {
      onCreated?.();
      navigation.navigate('CodeProject', { projectId });
    }
  }

  return (
    <>
      <View style={styles.chips}>
        {track.examples.map((example) => (
          <Chip
            key={example.title}
            label={example.title}
            leading={<Glyph name="add" size={18} />}
            onPress={() => openExample(example)}
          />
        ))}
      </View>
      {isRefused && (
        <FormMessage
          kind="error"
          message="There’s no room for another project. Delete one first."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
});
