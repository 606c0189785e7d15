import type { ChemicalElement } from '@tawny/domain/elements';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Text } from 'react-native-svg';

import { useChangeAnnouncement } from '../../../hooks/useChangeAnnouncement';
import { FONT_FAMILY, MAX_READING_WIDTH, SPACE, WORLD_COLORS } from '../../../theme';
import { AppText } from '../../AppText';

const NUCLEUS_RADIUS = 24;
const OUTER_RADIUS = 76;

interface ElementSummaryProps {
  element: ChemicalElement;
  color: string;
  phaseText: string;
  atomSize: number;
}

export function ElementSummary({
  element,
  color,
  phaseText,
  atomSize,
}: ElementSummaryProps): ReactNode {
  const { shells } = element;
  useChangeAnnouncement(`${element.name}, ${element.family}, ${phaseText}. ${element.note}`);
  return (
    <View style={styles.row}>
      <View accessible role="img" aria-label={`Electrons in each shell: ${shells.join(', ')}`}>
        <Svg viewBox="-80 -80 160 160" width={atomSize} height={atomSize}>
          {shells.map((electronCount, index) => {
            const radius =
              NUCLEUS_RADIUS +
              ((OUTER_RADIUS - NUCLEUS_RADIUS) * (index + 1)) / Math.max(shells.length, 2);
            // Each electron is a very short dash with round caps.
            const dashes = [0.01, (2 * Math.PI * radius) / electronCount - 0.01];
            return (
              <G key={index} fill="none" stroke={color} transform={`rotate(${index * 25 - 90})`}>
                <Circle r={radius} strokeOpacity={0.35} fill={color} fillOpacity={0.04} />
                <Circle
                  r={radius}
                  strokeWidth={9 - shells.length * 0.7}
                  strokeLinecap="round"
                  strokeDasharray={dashes}
                />
              </G>
            );
          })}
          <Circle r={NUCLEUS_RADIUS} fill={color} />
          <Text
            y={8}
            textAnchor="middle"
            fontSize={23}
            fontFamily={FONT_FAMILY.extraBold}
            fill={WORLD_COLORS.stage}
          >
            {element.symbol}
          </Text>
        </Svg>
      </View>
      <View style={styles.texts}>
        <AppText role="heading" variant="title">
          {element.name}
        </AppText>
        <AppText variant="smallLabel" style={{ color }}>
          {element.atomicNumber} · {element.family} · {phaseText}
        </AppText>
        <AppText variant="caption">{element.note}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    width: '100%',
    maxWidth: MAX_READING_WIDTH,
    flexGrow: 1,
    flexDirection: 'row',
    alignSelf: 'center',
    alignItems: 'center',
    gap: SPACE.lg,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  texts: { flex: 1, gap: SPACE.xs },
});
