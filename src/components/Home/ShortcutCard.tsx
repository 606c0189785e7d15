import bullseye from '@iconify-icons/fluent-emoji-flat/bullseye';
import feather from '@iconify-icons/fluent-emoji-flat/feather';
import fire from '@iconify-icons/fluent-emoji-flat/fire';
import laptop from '@iconify-icons/fluent-emoji-flat/laptop';
import { useNavigation } from '@react-navigation/native';
import { getStats } from '@tawny/domain/progress';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Shortcut } from './Shortcut';
import { useProgress } from '../../hooks/progress/useProgress';
import { useNow } from '../../hooks/useNow';
import { ELEVATION, RADIUS, SPACE } from '../../theme';
import { formatCount } from '../../utils/text/formatCount';
import { Card } from '../Card';

export function ShortcutCard(): ReactNode {
  const navigation = useNavigation();
  const progress = useProgress();
  const { streakDays, feathers } = getStats(progress, useNow());
  const dayCountText = formatCount(streakDays, 'day');

  function openProfile(): void {
    navigation.navigate('Tabs', { screen: 'Profile' });
  }

  return (
    <Card style={styles.card}>
      {streakDays > 0 ? (
        <Shortcut
          icon={fire}
          tint="orange"
          label={dayCountText}
          accessibleLabel={`${dayCountText} in a row`}
          onPress={openProfile}
        />
      ) : (
        <Shortcut icon={fire} tint="orange" label="Start a streak" onPress={openProfile} />
      )}
      <Shortcut
        icon={feather}
        tint="amber"
        label={formatCount(feathers, 'feather')}
        onPress={openProfile}
      />
      <Shortcut
        icon={bullseye}
        tint="green"
        label="Training"
        onPress={() => navigation.navigate('Training')}
      />
      <Shortcut
        icon={laptop}
        tint="blue"
        label="Code studio"
        onPress={() => navigation.navigate('CodeStudio')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    rowGap: SPACE.md,
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.lg,
    ...ELEVATION.raised,
  },
});
