import type { SvgElement } from '@tawny/domain/figures';

import { convertEngraving } from './convertEngraving';
import { drawLabelRows } from './drawLabelRows';
import { createAbcTunes, staffSchema, type StaffSource } from './staffSource';
import { SourceError } from '../../../sources/SourceError';
import { allowShorthand, MARGIN, parseLabel, translateElements } from '../../diagrams/primitives';
import { defineFigureKind, type FigureLayout } from '../../toolkit';

const SYSTEM_GAP = 6;

async function renderStaff(source: StaffSource): Promise<FigureLayout> {
  const { engraveTunes } = await import('./engraveTunes');
  const labels = source.labels.map(parseLabel);
  const elements: SvgElement[] = [];
  let eventCount = 0;
  let bottom = 0;
  for (const engraving of engraveTunes(createAbcTunes(source))) {
    const system = convertEngraving(engraving, labels.slice(eventCount), source.clef === 'rhythm');
    const labelRows = drawLabelRows(system.anchors, 1);
    const top = bottom + SYSTEM_GAP;
    elements.push(
      translateElements(system.elements, { x: 0, y: top }),
      translateElements(labelRows.elements, { x: 0, y: top + engraving.height }),
    );
    eventCount += system.anchors.length;
    bottom = top + engraving.height + labelRows.height;
  }
  if (labels.length > 0 && labels.length !== eventCount) {
    throw new SourceError(
      `expected ${eventCount} staff labels, one for each note, chord and rest ("_" for none), received ${labels.length}`,
    );
  }
  return { height: bottom + MARGIN, elements };
}

export const staffKind = defineFigureKind(allowShorthand('notes', staffSchema), renderStaff);
