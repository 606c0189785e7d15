import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { chamberStyles } from './chamberStyles';
import { Tunnels } from './Tunnels';
import { useIsLargeText } from '../../../hooks/layout/useIsLargeText';
import { SPACE, WORLD_COLORS } from '../../../theme';
import { AppText } from '../../AppText';
import { Glyph } from '../../Glyph';
import { Touchable } from '../../Touchable';

interface TopicForkProps {
  topics: string[];
  selectedTopic: string | undefined;
  width: number;
  /** The horizontal position at which the tunnels start, as a fraction of `width`. */
  start: number;
  isDisabled: boolean;
  onSelect: (topic: string) => void;
}

export function TopicFork({
  topics,
  selectedTopic,
  width,
  start,
  isDisabled,
  onSelect,
}: TopicForkProps): ReactNode {
  const isStacked = useIsLargeText();
  return (
    <>
      <Tunnels
        width={width}
        start={start}
        ends={isStacked ? [0.5] : topics.map((_, index) => (index + 0.5) / topics.length)}
      />
      <View style={isStacked ? styles.column : styles.row}>
        {topics.map((topic) => (
          <Touchable
            key={topic}
            aria-label={`Explore: ${topic}`}
            disabled={isDisabled}
            onPress={() => onSelect(topic)}
            style={[
              chamberStyles.chamber,
              isStacked ? styles.stackedOption : styles.option,
              topic === selectedTopic && chamberStyles.selected,
            ]}
          >
            <Glyph name="arrow-down" size={18} color={WORLD_COLORS.coverAccent} />
            <AppText
              variant="smallLabel"
              isCentered={!isStacked}
              style={isStacked ? styles.stackedTopic : styles.topic}
            >
              {topic}
            </AppText>
          </Touchable>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-around' },
  option: { width: '31%', gap: SPACE.xs, paddingHorizontal: SPACE.xs, paddingVertical: SPACE.md },
  topic: { alignSelf: 'stretch' },
  column: { gap: SPACE.xs, paddingHorizontal: SPACE.lg },
  stackedOption: {
    flexDirection: 'row',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
  },
  stackedTopic: { flex: 1 },
});
