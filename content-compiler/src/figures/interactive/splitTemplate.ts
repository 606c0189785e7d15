import { evaluateExpression, ExpressionError, type Scope } from '@tawny/domain/expressions';
import {
  BASE_SCOPE,
  expandTemplate,
  type FigureModel,
  serializeNode,
  type SvgElement,
  type SvgNode,
} from '@tawny/domain/figures';

import { minifyElements } from '../minifyElements';
import { measureText } from '../toolkit';

interface TemplateParts {
  /** Expanded: everything before the first element that depends on a slider. */
  background: SvgElement[];
  /** Expanded: every element that depends on no slider, in the background or in the overlay. */
  constantElements: SvgElement[];
  dynamicTemplate: SvgElement[];
  overlayTemplate: SvgNode[];
}

/** Returns the variables that can be evaluated without any slider. */
export function createConstantScope({ sliders, variables }: FigureModel): Scope {
  const scope = { ...BASE_SCOPE };
  for (const { name } of [...sliders, ...variables]) {
    delete scope[name];
  }
  for (const { name, expression } of variables) {
    try {
      scope[name] = evaluateExpression(expression, scope);
    } catch (error) {
      if (!(error instanceof ExpressionError)) {
        throw error;
      }
    }
  }
  return scope;
}

/** An element is constant if it expands without the sliders, so the app need not expand it. */
export function splitTemplate(template: SvgElement[], model: FigureModel): TemplateParts {
  const scope = createConstantScope(model);
  const parts: TemplateParts = {
    background: [],
    constantElements: [],
    dynamicTemplate: [],
    overlayTemplate: [],
  };
  for (const element of template) {
    const { elements, problems } = expandTemplate([element], scope, measureText);
    if (problems.length > 0) {
      parts.dynamicTemplate.push(element);
      parts.overlayTemplate.push(element);
      continue;
    }
    parts.constantElements.push(...elements);
    if (parts.overlayTemplate.length === 0) {
      parts.background.push(...elements);
    } else {
      parts.overlayTemplate.push(minifyElements(elements).map(serializeNode).join(''));
    }
  }
  return parts;
}
