import { interpolateText } from '@tawny/domain/expressions';
import {
  createScope,
  expandTemplate,
  type FigureModel,
  type InteractiveFigure,
  listExternalIds,
  serializeNode,
  type SliderValues,
  type SvgElement,
  type TextStyle,
} from '@tawny/domain/figures';

import { describeState, listKeyStates, listLintStates } from './sliderStates';
import { catchExpressionError } from '../lint/catchExpressionError';
import { lintMarkup } from '../lint/lintMarkup';
import { lintCollisions, lintTextBox } from '../lint/lintText';
import { listTextBoxes, type TextBox } from '../lint/textBoxes';
import { measureText } from '../toolkit';

interface InspectionOptions {
  model: FigureModel;
  height: number;
  constantBoxes: TextBox[];
}

interface Inspection {
  problems: string[];
  /** The ids that the template refers to but does not define. */
  externalIds: string[];
  characterWidths: InteractiveFigure['characterWidths'];
}

/** Identifies a problem across states, in which only its numbers differ. */
function getProblemKey(problem: string): string {
  return problem.replace(/[-−]?[\d.,]+/g, '');
}

/** Expands `template` across the sliders' range, to lint it and to record what it needs at run time. */
export function inspectStates(
  template: SvgElement[],
  { model, height, constantBoxes }: InspectionOptions,
): Inspection {
  const keyStates = new Set(listKeyStates(model.sliders).map(describeState));
  const externalIds = new Set<string>();
  const lintedMarkup = new Set<string>();
  const characterWidths: Inspection['characterWidths'] = {};

  function measureAndRecordText(text: string, style: TextStyle = {}): number {
    const { font = 'regular' } = style;
    const widths = (characterWidths[font] ??= {});
    for (const character of text) {
      widths[character] ??= Number(measureText(character, { font, size: 1 }).toFixed(3));
    }
    return measureText(text, style);
  }

  /** Most elements are the same in many states, and a problem is reported only for the first. */
  function lintMarkupOnce(element: SvgElement, markup: string): string[] {
    if (lintedMarkup.has(markup)) {
      return [];
    }
    lintedMarkup.add(markup);
    return lintMarkup(element);
  }

  function lintState(state: SliderValues): string[] {
    const scope = createScope(model, state);
    const { elements, problems } = expandTemplate(template, scope, measureAndRecordText);
    const serializedElements = elements.map((element) => ({
      element,
      markup: serializeNode(element),
    }));
    const stateMarkup = serializedElements.map(({ markup }) => markup).join('');
    listExternalIds(stateMarkup).forEach((id) => externalIds.add(id));
    const boxes = listTextBoxes(elements);
    return [
      ...problems,
      ...serializedElements.flatMap(({ element, markup }) => lintMarkupOnce(element, markup)),
      ...boxes.flatMap((box) => lintTextBox(box, height)),
      // A moving label may pass over another one between the key states.
      ...(keyStates.has(describeState(state)) ? lintCollisions(boxes, constantBoxes) : []),
      ...model.readouts.flatMap((readout) =>
        catchExpressionError(() =>
          interpolateText(readout.template, scope) ? [] : [`readout "${readout.label}" is empty`],
        ),
      ),
    ];
  }

  const problems: string[] = [];
  const reportedKeys = new Set<string>();
  for (const state of listLintStates(model.sliders)) {
    const newProblems = catchExpressionError(() => lintState(state)).filter(
      (problem) => !reportedKeys.has(getProblemKey(problem)),
    );
    for (const problem of newProblems) {
      reportedKeys.add(getProblemKey(problem));
      problems.push(problem + describeState(state));
    }
  }
  return { problems, externalIds: [...externalIds], characterWidths };
}
