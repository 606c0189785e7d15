import type { Hue } from '@tawny/domain/figures';

import { getSeriesHue } from '../../toolkit';
import { createSyntaxError, type Label, parseLabel, splitEntry } from '../primitives';
import { parseDateRange } from './parseDate';

export interface TimelineEntry {
  date: string;
  label: Label;
  hue: Hue;
  start: number;
  end: number;
}

function splitDatedLine(line: string): { date: string; label: Label } {
  const [date, labelSource] = splitEntry(line);
  if (!labelSource) throw createSyntaxError('"date: label"', line);
  return { date: date.replace(/(?<=\d) to (?=\d)/, '–'), label: parseLabel(labelSource) };
}

export function hasKnownDate(line: string): boolean {
  return parseDateRange(splitDatedLine(line).date) !== undefined;
}

export function parseSpans(lines: string[]): TimelineEntry[] {
  return lines.map((line, index) => {
    const { date, label } = splitDatedLine(line);
    const range = parseDateRange(date);
    if (!range || range.end <= range.start) {
      throw createSyntaxError(
        'a span from an earlier to a later date, such as "27 BCE to 476 CE"',
        date,
      );
    }
    return { date, label, hue: label.hue ?? getSeriesHue(index + 1), ...range };
  });
}

/** Without `isToScale`, the position of an event is its index. */
export function parseEvents(lines: string[], isToScale: boolean): TimelineEntry[] {
  let previousStart = -Infinity;
  return lines.map((line, index) => {
    const { date, label } = splitDatedLine(line);
    const start = isToScale ? parseDateRange(date)?.start : index;
    if (start === undefined) {
      throw createSyntaxError(
        'an event date such as "1789", "44 BCE" or "66 Ma" beside spans',
        date,
      );
    }
    if (start < previousStart) {
      throw createSyntaxError('events in chronological order, or "scale: even"', line);
    }
    previousStart = start;
    return { date, label, hue: label.hue ?? 'blue', start, end: start };
  });
}

export function getTimeDomain(entries: TimelineEntry[]): [number, number] {
  return [
    Math.min(...entries.map(({ start }) => start)),
    Math.max(...entries.map(({ end }) => end)),
  ];
}
