import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useStores } from '../../../context/StoresContext';
import { RADIUS, SPACE, WORLD_COLORS } from '../../../theme';
import type { TopicTrail } from '../../../utils/rabbitHole/topicTrails';
import { AppText } from '../../AppText';
import { GlyphButton } from '../../GlyphButton';
import { PrimaryButton } from '../../PrimaryButton';
import { Sheet } from '../../Sheet';
import { Touchable } from '../../Touchable';

function formatTopics(trail: TopicTrail): string {
  return trail.map(({ topic }) => topic).join(' › ');
}

interface SavedTrailsProps {
  onOpen: (trail: TopicTrail) => void;
}

export function SavedTrails({ onOpen }: SavedTrailsProps): ReactNode {
  const { rabbitHole } = useStores();
  const { trails } = useStore(rabbitHole);
  const [trailToDelete, setTrailToDelete] = useState<TopicTrail>();

  function deleteTrail(): void {
    rabbitHole.updateState((state) => ({
      trails: state.trails.filter((trail) => trail !== trailToDelete),
    }));
    setTrailToDelete(undefined);
  }

  return (
    <>
      {trails.length > 0 && (
        <AppText role="heading" variant="overline" tone="textSecondary">
          Your trails
        </AppText>
      )}
      {trails.map((trail, index) => (
        <View key={index} style={styles.row}>
          <Touchable
            aria-label={`Open trail: ${formatTopics(trail)}`}
            onPress={() => onOpen(trail)}
            style={styles.summary}
          >
            <AppText variant="label" numberOfLines={1}>
              {trail[0]?.topic}
            </AppText>
            <AppText variant="caption" tone="textSecondary" numberOfLines={1}>
              {trail.length} deep{trail.length > 1 && ` · down to ${trail.at(-1)?.topic}`}
            </AppText>
          </Touchable>
          <GlyphButton
            glyph="trash-outline"
            label={`Delete trail: ${formatTopics(trail)}`}
            onPress={() => setTrailToDelete(trail)}
          />
        </View>
      ))}
      <Sheet
        title="Delete this trail?"
        isVisible={trailToDelete !== undefined}
        onClose={() => setTrailToDelete(undefined)}
      >
        <AppText>{formatTopics(trailToDelete ?? [])}</AppText>
        <PrimaryButton label="Delete" onPress={deleteTrail} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACE.xs,
    borderRadius: RADIUS.md,
    backgroundColor: WORLD_COLORS.detailCard,
  },
  summary: { flex: 1, padding: SPACE.md },
});
