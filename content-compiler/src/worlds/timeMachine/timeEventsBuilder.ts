import { TIME_EVENTS_PACK, type TimeEvent } from '@tawny/domain/timeMachine';
import { z } from 'zod';

import { eventLineSchema } from './eventSource';
import { lintCoverage } from './lintCoverage';
import { loadCurriculum } from '../../catalogue/loadCurriculum';
import { createPack, type PackBuilder } from '../../packs/packBuilder';
import { isFullySelected } from '../../sources/buildContext';
import { compileSource } from '../../sources/compileSource';
import type { Diagnostic, SourceLocation } from '../../sources/diagnostics';
import type { SourceNode } from '../../sources/SourceNode';
import { listSourceFiles } from '../../sources/sourcePaths';

const EVENTS_DIRECTORY = 'scenes/time-events';

type LocatedEvent = TimeEvent & { location: SourceLocation };

function compileEvents(root: SourceNode): LocatedEvent[] {
  return (root.parseValue(z.array(z.unknown())) ?? []).flatMap((_, index) => {
    const node = root.getChild(index);
    const event = node.parseValue(eventLineSchema);
    return event ? [{ ...event, location: node.location }] : [];
  });
}

function lintEvents(events: LocatedEvent[], subjectIds: string[]): Diagnostic[] {
  const diagnostics: Diagnostic[] = [];
  const seenTexts = new Set<string>();
  for (const { subjectId, title, text, location } of events) {
    if (!subjectIds.includes(subjectId)) {
      diagnostics.push({ ...location, message: `no subject has the id "${subjectId}"` });
    }
    for (const value of [title, text]) {
      if (seenTexts.has(value)) {
        diagnostics.push({ ...location, message: `another event already has "${value}"` });
      }
      seenTexts.add(value);
    }
  }
  return diagnostics;
}

export const timeEventsBuilder: PackBuilder = {
  sourcePaths: [EVENTS_DIRECTORY],
  async buildPacks(context) {
    const events: LocatedEvent[] = [];
    for (const file of listSourceFiles(context, EVENTS_DIRECTORY)) {
      events.push(...((await compileSource(context, file, compileEvents)) ?? []));
    }
    if (events.length === 0) {
      return { packs: [], summaryLines: [] };
    }
    events.sort((left, right) => left.year - right.year);
    const subjectIds = (await loadCurriculum(context)).subjects.map(({ id }) => id);
    context.diagnostics.push(...lintEvents(events, subjectIds));
    if (isFullySelected(context, EVENTS_DIRECTORY)) {
      context.diagnostics.push(
        ...lintCoverage(events, subjectIds).map((message) => ({
          file: EVENTS_DIRECTORY,
          line: 1,
          message,
        })),
      );
    }
    return {
      packs: [createPack(TIME_EVENTS_PACK, { events }, EVENTS_DIRECTORY)],
      summaryLines: [`Time machine events: ${events.length}`],
    };
  },
};
