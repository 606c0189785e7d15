import { z } from 'zod';

import { defineFigureKind } from '../../toolkit';
import { allowShorthand, createLinesSchema } from '../primitives';
import { renderEventAxis } from './renderEventAxis';
import { renderSpanChart } from './renderSpanChart';
import { hasKnownDate, parseEvents, parseSpans } from './timelineEntry';

const timelineSchema = z
  .strictObject({
    events: createLinesSchema(0, 12).default([]),
    spans: createLinesSchema(0, 10).default([]),
    scale: z.enum(['time', 'even']).default('time'),
  })
  .refine(
    ({ events, spans }) => events.length + spans.length >= 2,
    'expected at least 2 events or spans',
  )
  .refine(
    ({ scale, spans }) => scale === 'time' || spans.length === 0,
    'expected no spans with "scale: even"',
  );

export const timelineKind = defineFigureKind(allowShorthand('events', timelineSchema), (source) => {
  const spans = parseSpans(source.spans);
  if (source.events.length === 0) return renderSpanChart(spans);
  const isToScale =
    spans.length > 0 || (source.scale === 'time' && source.events.every(hasKnownDate));
  return renderEventAxis(parseEvents(source.events, isToScale), spans, isToScale);
});
