import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useTheme } from '../context/ThemeContext';
import type { StorageHealth } from '../storage/storageHealth';
import { MAX_BAR_FONT_SCALE, SPACE } from '../theme';
import { AppText } from './AppText';
import { Chip } from './Chip';
import { useAnnouncement } from '../hooks/useAnnouncement';

const UNREADABLE_MESSAGE =
  'Some saved data couldn’t be read. It hasn’t been erased, and you can carry on.';
const UNSAVED_MESSAGE =
  'Your latest changes aren’t saved yet. Check that this device has free space.';

interface StorageNoticeProps {
  health: StorageHealth;
}

/** A bar that reports unreadable data and failed writes. It takes up space, so it covers no control. */
export function StorageNotice({ health }: StorageNoticeProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { hasUnreadableData, retryByKey } = useStore(health);
  const retries = Object.values(retryByKey);
  const isVisible = hasUnreadableData || retries.length > 0;
  const message = hasUnreadableData ? UNREADABLE_MESSAGE : UNSAVED_MESSAGE;

  useAnnouncement(isVisible ? message : undefined);

  if (!isVisible) {
    return null;
  }
  return (
    <View
      style={[
        styles.bar,
        { backgroundColor: colors.incorrectSoft, paddingBottom: insets.bottom + SPACE.sm },
      ]}
    >
      <AppText
        role="alert"
        variant="smallLabel"
        tone="incorrect"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </AppText>
      {hasUnreadableData ? (
        <Chip label="OK" onPress={() => health.setState({ hasUnreadableData: false })} />
      ) : (
        <Chip label="Save again" onPress={() => retries.forEach((retry) => retry())} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.sm,
  },
  message: { flex: 1 },
});
