import { useNavigation } from '@react-navigation/native';
import { countDoneExercises } from '@tawny/domain/studio';
import type { Track } from '@tawny/domain/studio';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../context/LayoutContext';
import { useIsSignedIn } from '../../hooks/account/useIsSignedIn';
import { useProgress } from '../../hooks/progress/useProgress';
import { SPACE } from '../../theme';
import { formatCount } from '../../utils/text/formatCount';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import type { IllustrationSource } from '../Illustration';
import { ProgressRing } from '../Learn/ProgressRing';

interface TrackCardProps {
  track: Track;
  icon: IllustrationSource | undefined;
}

export function TrackCard({
  track: { language, name, description, tint, lessons },
  icon,
}: TrackCardProps): ReactNode {
  const navigation = useNavigation();
  const { isTablet } = useLayout();
  const isSignedIn = useIsSignedIn();
  const doneCount = countDoneExercises(useProgress(), lessons);
  const progressText =
    doneCount > 0
      ? `${doneCount} of ${lessons.length} done`
      : formatCount(lessons.length, 'lesson');
  const caption = language === 'java' && !isSignedIn ? 'Needs sign-in' : progressText;
  return (
    <Card
      aria-label={`${name}, ${caption}`}
      onPress={() => navigation.navigate('CodeTrack', { language })}
      style={styles.card}
    >
      <View style={styles.pictures}>
        <IconTile icon={icon} tint={tint} size={44} />
        {doneCount > 0 && <ProgressRing fraction={doneCount / lessons.length} />}
      </View>
      <AppText variant="label">{name}</AppText>
      <AppText variant="caption" tone="textSecondary">
        {caption}
      </AppText>
      {isTablet && (
        <AppText variant="caption" style={styles.description}>
          {description}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: SPACE.md },
  pictures: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: SPACE.sm },
  description: { marginTop: SPACE.sm },
});
