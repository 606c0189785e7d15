import type { Formula } from '@tawny/domain/content';
import { createFormulaSvg } from '@tawny/domain/figures';
import { use } from 'react';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { TextScaleContext } from '../../context/TextScaleContext';
import { useTheme } from '../../context/ThemeContext';
import { FONT_FAMILY, RADIUS, SPACE } from '../../theme';
import { Card } from '../Card';
import { RichText } from '../RichText';

const FONT_SIZE = 26;
const MIN_FONT_SIZE = 13;

interface FormulaCardProps {
  formula: Formula;
  /** SVG path data by glyph id. */
  glyphs: Record<string, string>;
}

/** A formula that is wider than the card shrinks to `MIN_FONT_SIZE`, and then scrolls. */
export function FormulaCard({ formula, glyphs }: FormulaCardProps): ReactNode {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const textScale = use(TextScaleContext);
  const { widthEm, heightEm, alt, symbols } = formula;
  return (
    <Card style={styles.card}>
      <ScrollView
        horizontal
        tabIndex={0}
        alwaysBounceHorizontal={false}
        contentContainerStyle={[
          styles.scrollContent,
          { minWidth: widthEm * MIN_FONT_SIZE * fontScale },
        ]}
      >
        <View
          accessible
          role="img"
          aria-label={alt}
          style={[styles.formula, { maxWidth: widthEm * FONT_SIZE * fontScale * textScale }]}
        >
          <View style={{ aspectRatio: widthEm / heightEm }}>
            <SvgXml
              xml={createFormulaSvg(formula, glyphs)}
              width="100%"
              height="100%"
              color={colors.text}
            />
          </View>
        </View>
      </ScrollView>
      {symbols.length > 0 && (
        <View style={[styles.symbols, { borderTopColor: colors.border }]}>
          {symbols.map(({ symbol, meaning }) => (
            <View key={symbol} accessible style={styles.symbolRow}>
              <View style={[styles.symbolTile, { backgroundColor: colors.brandSoft }]}>
                <RichText
                  text={symbol}
                  variant="smallProse"
                  tone="brand"
                  isCentered
                  style={styles.symbol}
                />
              </View>
              <RichText text={meaning} variant="smallProse" style={styles.meaning} />
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.lg },
  scrollContent: { width: '100%', justifyContent: 'center' },
  formula: { flex: 1, marginVertical: SPACE.sm },
  symbols: { gap: SPACE.sm, paddingTop: SPACE.lg, borderTopWidth: 1 },
  symbolRow: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  symbolTile: {
    minWidth: 40,
    maxWidth: '50%',
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.sm,
  },
  symbol: { fontFamily: FONT_FAMILY.proseBold },
  meaning: { flex: 1 },
});
