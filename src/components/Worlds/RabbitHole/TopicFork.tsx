import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { chamberStyles } from './chamberStyles';
import { Tunnels } from './Tunnels';
import { MAX_BAR_FONT_SCALE, SPACE, WORLD_COLORS } from '../../../theme';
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
  return (
    <>
      <Tunnels
        width={width}
        start={start}
        ends={topics.map((_, index) => (index + 0.5) / topics.length)}
      />
      <View style={styles.row}>
        {topics.map((topic) => (
          <Touchable
            key={topic}
            aria-label={`Explore: ${topic}`}
            disabled={isDisabled}
            onPress={() => onSelect(topic)}
            style={[
              chamberStyles.chamber,
              styles.option,
              topic === selectedTopic && chamberStyles.selected,
            ]}
          >
            <Glyph name="arrow-down" size={18} color={WORLD_COLORS.coverAccent} />
            <AppText
              variant="smallLabel"
              isCentered
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={styles.topic}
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
});
