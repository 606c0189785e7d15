import { formatYear } from '@tawny/domain/timeMachine';
import type { TimeEvent, TimeLandmark } from '@tawny/domain/timeMachine';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { TimeTravel } from './useTimeTravel';
import { useLabelScale } from '../../../hooks/worlds/useLabelScale';
import { useSampledValue } from '../../../hooks/worlds/useSampledValue';
import { MAX_BAR_FONT_SCALE, SPACE, WORLD_COLORS } from '../../../theme';
import { SCENERY_COLORS } from '../../../theme/sceneryColors';
import { findNearestLandmark } from '../../../utils/timeMachine/timeScale';
import { AppText } from '../../AppText';

export const LANDMARK_SIZE = 150;
/** At this zoom the names of neighbouring landmarks just fit at the default text size. */
export const MIN_ZOOM = 0.75;
const LABEL_WIDTH = 260;
const TICK_AREA_HEIGHT = 48;
const NAME_LINE_HEIGHT = 18;
const NAME_PADDING = 3;
/** The track renders once per page, and mounts what is within `MOUNTED_PAGE_COUNT` of it. */
const PAGE_LENGTH = 300;
const MOUNTED_PAGE_COUNT = 3;

export function getRulerHeight(labelScale: number): number {
  return TICK_AREA_HEIGHT + NAME_LINE_HEIGHT * labelScale + 2 * NAME_PADDING;
}

interface TimeTrackProps {
  landmarks: TimeLandmark[];
  events: TimeEvent[];
  travel: TimeTravel;
  zoom: number;
}

/** The landmarks, the labelled ticks and a mark for each year that has an event. */
export function TimeTrack({
  landmarks,
  events,
  travel: { scale, offset },
  zoom,
}: TimeTrackProps): ReactNode {
  const pageIndex = useSampledValue(() => Math.round(offset.get() / PAGE_LENGTH));
  const hasRoomForAllNames = useLabelScale() <= zoom / MIN_ZOOM;
  const namedLandmark = useSampledValue(() =>
    hasRoomForAllNames ? undefined : findNearestLandmark(landmarks, scale, offset.get()),
  );
  const movementStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -offset.get() * zoom }],
  }));
  const firstYear = scale.getYear((pageIndex - MOUNTED_PAGE_COUNT) * PAGE_LENGTH);
  const lastYear = scale.getYear((pageIndex + MOUNTED_PAGE_COUNT) * PAGE_LENGTH);
  const isMounted = (year: number): boolean => year >= firstYear && year <= lastYear;
  const getPosition = (year: number): { left: number } => ({ left: scale.getOffset(year) * zoom });
  const eventYears = new Set(events.map(({ year }) => year).filter(isMounted));
  return (
    <Animated.View aria-hidden style={[styles.track, movementStyle]}>
      {landmarks.map(
        ({ year, name, imageUri }) =>
          isMounted(year) && (
            <View key={name} style={[styles.column, styles.landmark, getPosition(year)]}>
              <Image
                source={{ uri: imageUri }}
                style={{ width: LANDMARK_SIZE * zoom, height: LANDMARK_SIZE * zoom }}
              />
              <AppText
                variant="smallLabel"
                style={[styles.name, namedLandmark && name !== namedLandmark.name && styles.hidden]}
              >
                {name}
              </AppText>
            </View>
          ),
      )}
      {[...eventYears].map((year) => (
        <View key={year} style={[styles.eventMark, getPosition(year)]} />
      ))}
      {scale.tickYears.filter(isMounted).map((year) => (
        <View key={year} style={[styles.column, getPosition(year)]}>
          <View style={styles.tick} />
          <AppText
            variant="overline"
            tone="textSecondary"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {formatYear(year)}
          </AppText>
        </View>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  track: { position: 'absolute', left: '50%', top: 0, bottom: 0 },
  column: {
    position: 'absolute',
    bottom: SPACE.xs,
    width: LABEL_WIDTH,
    marginLeft: -LABEL_WIDTH / 2,
    alignItems: 'center',
  },
  landmark: { bottom: TICK_AREA_HEIGHT },
  name: { paddingVertical: NAME_PADDING, fontSize: 13, lineHeight: NAME_LINE_HEIGHT },
  hidden: { opacity: 0 },
  tick: { width: 2, height: 22, backgroundColor: SCENERY_COLORS.guideLine },
  eventMark: {
    position: 'absolute',
    bottom: 28,
    width: 2,
    height: 10,
    marginLeft: -1,
    backgroundColor: WORLD_COLORS.coverAccent,
  },
});
