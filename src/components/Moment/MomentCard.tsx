import { useNavigation } from '@react-navigation/native';
import type { DailyMoment } from '@tawny/domain/hub';
import { formatLocalDate } from '@tawny/domain/progress';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MomentCardPicture } from './MomentCardPicture';
import { useLayout } from '../../context/LayoutContext';
import { useIsLargeText } from '../../hooks/layout/useIsLargeText';
import { useNow } from '../../hooks/useNow';
import { MOMENT_COLORS, SPACE } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IllustrationNote } from '../Hub/IllustrationNote';
import { SceneImage } from '../Hub/SceneImage';
import { RichText } from '../RichText';

const PHONE_HEIGHT = 172;
const TABLET_HEIGHT = 220;
const MAX_DISPLAY_NUMBER_LENGTH = 10;

interface MomentCardProps {
  moment: DailyMoment;
}

/** The text overlays the picture, or follows it at large text sizes. */
export function MomentCard({ moment }: MomentCardProps): ReactNode {
  const { date, number, title, scene } = moment;
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const minHeight = useLayout().isTablet ? TABLET_HEIGHT : PHONE_HEIGHT;
  const isToday = date === formatLocalDate(useNow());
  return (
    <Card onPress={() => navigation.navigate('Moment')} style={[styles.card, { minHeight }]}>
      <View style={isLargeText ? { minHeight } : StyleSheet.absoluteFill}>
        {isLargeText ? <SceneImage scene={scene} /> : <MomentCardPicture scene={scene} />}
        <IllustrationNote scene={scene} />
      </View>
      <View style={[styles.texts, !isLargeText && styles.overlaidTexts]}>
        <AppText variant="overline" style={styles.label}>
          {isToday ? 'Today’s moment' : 'Latest moment'}
        </AppText>
        {number !== undefined && (
          <AppText
            variant={number.length > MAX_DISPLAY_NUMBER_LENGTH ? 'title' : 'display'}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.text}
          >
            {number}
          </AppText>
        )}
        <RichText
          text={title}
          variant={number === undefined ? 'heading' : 'label'}
          style={styles.text}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    padding: 0,
    overflow: 'hidden',
    backgroundColor: MOMENT_COLORS.background,
  },
  texts: { gap: 2, padding: SPACE.lg },
  overlaidTexts: { width: '54%', paddingRight: 0 },
  label: { color: MOMENT_COLORS.accent },
  text: { color: MOMENT_COLORS.text },
});
