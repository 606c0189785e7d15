import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '../context/LayoutContext';
import { useTheme } from '../context/ThemeContext';
import { MAX_BAR_FONT_SCALE, SPACE } from '../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { ProgressBar } from './ProgressBar';
import { useIsDelayElapsed } from '../hooks/useIsDelayElapsed';

/** A shorter download is not worth the learner's attention. */
const DISPLAY_DELAY_MS = 1500;
const TAB_BAR_CLEARANCE = 60;
const LABEL = 'Getting new lessons';

interface DownloadNoticeProps {
  fraction: number;
}

/** Floats opposite the owl button and lets touches through. */
export function DownloadNotice({ fraction }: DownloadNoticeProps): ReactNode {
  const { colors } = useTheme();
  const { isTablet } = useLayout();
  const bottom = useSafeAreaInsets().bottom + SPACE.lg + (isTablet ? 0 : TAB_BAR_CLEARANCE);
  const isVisible = useIsDelayElapsed(DISPLAY_DELAY_MS);

  if (!isVisible) {
    return null;
  }
  return (
    <Animated.View entering={FadeInDown} style={[styles.notice, { bottom }]}>
      <Card style={[styles.card, { backgroundColor: colors.brandSoft, borderColor: colors.brand }]}>
        <AppText
          aria-hidden
          variant="smallLabel"
          tone="brand"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {LABEL}
        </AppText>
        <ProgressBar fraction={fraction} label={LABEL} />
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  notice: { position: 'absolute', left: SPACE.lg, pointerEvents: 'none' },
  card: { minWidth: 200, gap: SPACE.xs, paddingVertical: SPACE.md, borderWidth: 1 },
});
