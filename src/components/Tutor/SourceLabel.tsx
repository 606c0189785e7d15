import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_BAR_FONT_SCALE, SPACE } from '../../theme';
import type { ReplySource } from '../../utils/tutor/owlChats';
import { AppText } from '../AppText';
import { Glyph } from '../Glyph';

const SOURCE_DETAILS = {
  device: { glyph: 'phone-portrait-outline', text: 'AI answers, on this device' },
  cloud: { glyph: 'cloud-outline', text: 'AI answers, in the cloud' },
} as const;

interface SourceLabelProps {
  source: ReplySource;
}

export function SourceLabel({ source }: SourceLabelProps): ReactNode {
  const { glyph, text } = SOURCE_DETAILS[source];
  return (
    <View style={styles.row}>
      <Glyph name={glyph} size={14} />
      <AppText
        variant="caption"
        tone="textSecondary"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  text: { flexShrink: 1 },
});
