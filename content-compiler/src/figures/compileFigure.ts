import { hash } from 'node:crypto';

import {
  assembleSvg,
  type Figure,
  type FigureModel,
  isElement,
  listExternalIds,
  serializeNode,
} from '@tawny/domain/figures';

import { indexElementsById, resolveDefinitions } from './definitions';
import type { FigureSource } from './figureSourceSchema';
import { inspectStates } from './interactive/inspectStates';
import { splitTemplate } from './interactive/splitTemplate';
import { lintMarkup } from './lint/lintMarkup';
import { lintCollisions, lintTextBox } from './lint/lintText';
import { listTextBoxes } from './lint/textBoxes';
import { minifyElements } from './minifyElements';
import { SourceError } from '../sources/SourceError';

const EMPTY_MODEL: FigureModel = { sliders: [], variables: [], readouts: [] };
const ID_HASH_LENGTH = 6;

/** Throws one `SourceError` that lists every problem of the figure. */
export async function compileFigure({ alt, caption, renderLayout }: FigureSource): Promise<Figure> {
  const layout = await renderLayout();
  const { template = [], model = EMPTY_MODEL } = layout;
  const height = Math.ceil(layout.height);
  const { background, constantElements, dynamicTemplate, overlayTemplate } = splitTemplate(
    template,
    model,
  );

  const elements = [...layout.elements, ...constantElements];
  const constantBoxes = listTextBoxes(elements);
  const inspection = inspectStates(dynamicTemplate, { model, height, constantBoxes });

  const markup = minifyElements([...layout.elements, ...background])
    .map(serializeNode)
    .join('');
  const backgroundReferences = resolveDefinitions(listExternalIds(markup), elements);
  const dynamicIds = indexElementsById(dynamicTemplate);
  const overlayIds = [
    ...inspection.externalIds,
    ...listExternalIds(overlayTemplate.filter((node) => !isElement(node)).join('')),
  ].filter((id) => !dynamicIds.has(id));
  const overlayReferences = resolveDefinitions(overlayIds, elements);

  const problems = [
    ...inspection.problems,
    ...elements.flatMap(lintMarkup),
    ...backgroundReferences.problems,
    ...overlayReferences.problems,
    ...constantBoxes.flatMap((box) => lintTextBox(box, height)),
    ...lintCollisions(constantBoxes),
  ];
  if (model.sliders.length === 0 && model.readouts.length > 0) {
    problems.push('expected at least one slider in a figure with readouts');
  }
  if (model.sliders.length > 0 && dynamicTemplate.length + model.readouts.length === 0) {
    problems.push('expected an element or a readout that depends on a slider');
  }
  if (problems.length > 0) {
    throw new SourceError(problems);
  }

  const layoutHash = hash('sha256', JSON.stringify([alt, layout])).slice(0, ID_HASH_LENGTH);
  const svg = assembleSvg(markup, {
    height,
    definitions: backgroundReferences.definitions,
    idPrefix: `b${layoutHash}-`,
  });
  if (model.sliders.length === 0) {
    return { kind: 'static', height, svg, alt, caption };
  }
  return {
    kind: 'interactive',
    height,
    svg,
    alt,
    caption,
    ...model,
    overlayTemplate,
    definitions: overlayReferences.definitions,
    overlayIdPrefix: `o${layoutHash}-`,
    characterWidths: inspection.characterWidths,
  };
}
