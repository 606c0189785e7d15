import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../theme';
import { AppText } from './AppText';
import { IconTile } from './IconTile';
import type { IllustrationSource } from './Illustration';
import { PrimaryButton } from './PrimaryButton';

interface EmptyStateProps {
  icon: IllustrationSource;
  message: string;
  detail?: string;
  action?: { label: string; onPress: () => void };
}

/** Fills an area that has nothing to show, says why and offers the next step. */
export function EmptyState({ icon, message, detail, action }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tint="orange" size={88} isRound />
      <AppText role="heading" variant="heading" isCentered>
        {message}
      </AppText>
      {detail !== undefined && (
        <AppText tone="textSecondary" isCentered>
          {detail}
        </AppText>
      )}
      {action && <PrimaryButton {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.md,
    padding: SPACE.xl,
  },
  action: { minWidth: 200, marginTop: SPACE.sm },
});
