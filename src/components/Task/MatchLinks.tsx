import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

export const GUTTER_WIDTH = 40;
const ENDPOINT_RADIUS = 5;

interface MatchLink {
  term: string;
  termY: number;
  optionY: number;
  color: string;
}

interface MatchLinksProps {
  links: MatchLink[];
  /** The term column's share of the width beside the gutter. */
  termFraction: number;
}

/** The curves between paired cards, drawn in the gutter between the two columns. */
export function MatchLinks({ links, termFraction }: MatchLinksProps): ReactNode {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View style={{ flex: termFraction }} />
      <Svg width={GUTTER_WIDTH} height="100%">
        {links.map(({ term, termY, optionY, color }) => (
          <G key={term} fill={color}>
            <Path
              d={`M0 ${termY}C${GUTTER_WIDTH * 0.75} ${termY} ${GUTTER_WIDTH * 0.25} ${optionY} ${GUTTER_WIDTH} ${optionY}`}
              fill="none"
              stroke={color}
              strokeWidth={3}
            />
            <Circle cx={0} cy={termY} r={ENDPOINT_RADIUS} />
            <Circle cx={GUTTER_WIDTH} cy={optionY} r={ENDPOINT_RADIUS} />
          </G>
        ))}
      </Svg>
      <View style={{ flex: 1 - termFraction }} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { flexDirection: 'row', pointerEvents: 'none' },
});
