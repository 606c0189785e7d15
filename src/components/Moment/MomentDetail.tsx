import type { DailyMoment } from '@tawny/domain/hub';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MOMENT_COLORS, RADIUS, SPACE } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IllustrationNote } from '../Hub/IllustrationNote';
import { SceneImage } from '../Hub/SceneImage';
import { LessonChips } from '../LessonChips';
import { RichText } from '../RichText';

const DATE_FORMAT = { weekday: 'long', day: 'numeric', month: 'long' } as const;

interface MomentDetailProps {
  moment: DailyMoment;
}

export function MomentDetail({ moment }: MomentDetailProps): ReactNode {
  const { date, number, title, body, source, lessonId, scene } = moment;
  return (
    <Card style={styles.card}>
      <View style={styles.picture}>
        <SceneImage scene={scene} />
        <IllustrationNote scene={scene} />
      </View>
      <View style={styles.texts}>
        <AppText variant="overline" tone="brand">
          {parseISO(date).toLocaleDateString('en-GB', DATE_FORMAT)}
        </AppText>
        {number !== undefined && (
          <AppText
            variant="display"
            tone="brand"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.number}
          >
            {number}
          </AppText>
        )}
        <RichText role="heading" text={title} variant="title" />
        <RichText text={body} />
        <AppText variant="caption" tone="textSecondary">
          Source: {source}
        </AppText>
        {lessonId !== undefined && <LessonChips lessonIds={[lessonId]} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, borderRadius: RADIUS.lg, overflow: 'hidden' },
  picture: { aspectRatio: 1.6, backgroundColor: MOMENT_COLORS.background },
  texts: { gap: SPACE.sm, padding: SPACE.lg },
  number: { fontSize: 40, lineHeight: 48 },
});
