import { findAdjacentYears, findEvents, formatYear } from '@tawny/domain/timeMachine';
import type { TimeEvent } from '@tawny/domain/timeMachine';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { EventCard } from './EventCard';
import type { TimeTravel } from './useTimeTravel';
import { YearField } from './YearField';
import { useIsLargeText } from '../../../hooks/layout/useIsLargeText';
import { useChangeAnnouncement } from '../../../hooks/useChangeAnnouncement';
import { useSampledValue } from '../../../hooks/worlds/useSampledValue';
import { SPACE } from '../../../theme';
import { describeAge } from '../../../utils/timeMachine/describeAge';
import { AppText } from '../../AppText';
import { GlyphButton } from '../../GlyphButton';
import { LabeledSlider } from '../../LabeledSlider';

interface TimeControlsProps {
  events: TimeEvent[];
  travel: TimeTravel;
}

export function TimeControls({
  events,
  travel: { scale, readYear, travelToYear },
}: TimeControlsProps): ReactNode {
  const year = useSampledValue(readYear);
  const isLargeText = useIsLargeText();
  // Filling the panel keeps the stage's size independent of the number of events.
  const minHeight = useWindowDimensions().height / 2;
  const { earlierYear, laterYear } = findAdjacentYears(events, year);
  const visibleEvents = findEvents(events, year);
  useChangeAnnouncement(
    visibleEvents.map((event) => `${formatYear(event.year)}: ${event.title}`).join('. '),
  );
  return (
    <View style={[styles.controls, { minHeight }]}>
      <YearField
        maxYear={scale.maxYear}
        onSubmit={travelToYear}
        buttons={
          <>
            <GlyphButton
              glyph="arrow-back-circle-outline"
              label="Earlier event"
              isDisabled={earlierYear === undefined}
              onPress={() => travelToYear(earlierYear ?? year)}
            />
            <GlyphButton
              glyph="arrow-forward-circle-outline"
              label="Later event"
              isDisabled={laterYear === undefined}
              onPress={() => travelToYear(laterYear ?? year)}
            />
          </>
        }
      />
      <LabeledSlider
        label="Year"
        min={0}
        max={scale.maxOffset}
        step={1}
        value={scale.getOffset(year)}
        valueText={formatYear(year)}
        onChange={(offset) => travelToYear(scale.getYear(offset))}
      />
      {isLargeText && <AppText variant="caption">{describeAge(year, scale.maxYear)}</AppText>}
      {visibleEvents[0]?.year !== year && (
        <AppText variant="caption" tone="textSecondary">
          No events for {formatYear(year)}. These are the nearest.
        </AppText>
      )}
      {visibleEvents.map((event) => (
        <EventCard key={event.title} event={event} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ controls: { gap: SPACE.sm } });
