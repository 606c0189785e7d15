import { readDailyMoment } from '@tawny/domain/hub';
import type { PackSource } from '@tawny/domain/hub';
import { addLocalDays, getStreakDays } from '@tawny/domain/progress';
import type { Progress } from '@tawny/domain/progress';
import { stripInlineMarkup } from '@tawny/domain/text';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

/** The number of days for which the widget stays correct without the app. */
const DAY_COUNT = 21;

const widgetDaySchema = z.object({
  date: z.string(),
  streakText: z.string(),
  momentTitle: z.string(),
});

export const widgetTimelineSchema = z.object({
  owlSvg: z.string(),
  /** Consecutive local dates, from the day on which the timeline was created. */
  days: z.array(widgetDaySchema),
});

type WidgetDay = z.infer<typeof widgetDaySchema>;
export type WidgetTimeline = z.infer<typeof widgetTimelineSchema>;

export const DEFAULT_WIDGET_TEXTS = {
  streakText: 'Start a streak',
  momentTitle: 'Learn something new today',
};

/** Each day has the streak that holds on that date if the learner does nothing more. */
export async function createWidgetDays(
  source: PackSource,
  progress: Progress,
  today: string,
): Promise<WidgetDay[]> {
  const days: WidgetDay[] = [];
  for (let dayIndex = 0; dayIndex < DAY_COUNT; dayIndex += 1) {
    const date = addLocalDays(today, dayIndex);
    const streakDays = getStreakDays(progress, parseISO(date));
    const moment = await readDailyMoment(source, date);
    days.push({
      date,
      streakText: streakDays > 0 ? `${streakDays}-day streak` : DEFAULT_WIDGET_TEXTS.streakText,
      momentTitle: moment ? stripInlineMarkup(moment.title) : DEFAULT_WIDGET_TEXTS.momentTitle,
    });
  }
  return days;
}
