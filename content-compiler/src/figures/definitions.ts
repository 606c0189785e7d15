import {
  createElement,
  ICON_DEFINITION_SIZE,
  isElement,
  listExternalIds,
  parseIconId,
  serializeNode,
  type SvgElement,
} from '@tawny/domain/figures';

import { resolveIcon } from '../icons';
import { isColor, parseSvg } from './toolkit';
import { SourceError } from '../sources/SourceError';

/** A few icons soften a highlight with a filter, which figures do not use. */
const FILTER_PATTERN = /<filter.*?<\/filter>| filter="[^"]*"/g;

export function indexElementsById(
  elements: SvgElement[],
  elementsById = new Map<string, SvgElement>(),
): Map<string, SvgElement> {
  for (const element of elements) {
    if (element.attributes.id) {
      elementsById.set(element.attributes.id, element);
    }
    indexElementsById(element.children.filter(isElement), elementsById);
  }
  return elementsById;
}

function defineIcon(id: string): SvgElement {
  const reference = parseIconId(id);
  if (!reference) {
    throw new SourceError(`reference to the undefined id "${id}"`);
  }
  if (!isColor(reference.color)) {
    throw new SourceError(
      `<icon>: color="${reference.color}": expected a palette token or #RRGGBB`,
    );
  }
  const { body, width, height } = resolveIcon(reference.name);
  const scale = Number((ICON_DEFINITION_SIZE / Math.max(width, height)).toFixed(4));
  const transform = `scale(${scale}) translate(${-width / 2} ${-height / 2})`;
  const markup = body.replace(FILTER_PATTERN, '').replaceAll('currentColor', reference.color);
  return createElement('g', { id }, [
    createElement('g', { transform, stroke: 'none' }, parseSvg(markup)),
  ]);
}

/** Resolves `ids`, and the ids that their definitions refer to, to icons or to parts of `elements`. */
export function resolveDefinitions(
  ids: string[],
  elements: SvgElement[],
): { definitions: Record<string, string>; problems: string[] } {
  const elementsById = indexElementsById(elements);
  const definitions: Record<string, string> = {};
  const problems: string[] = [];
  const requiredIds = new Set(ids);
  for (const id of requiredIds) {
    try {
      const markup = serializeNode(elementsById.get(id) ?? defineIcon(id));
      definitions[id] = markup;
      listExternalIds(markup).forEach((nestedId) => requiredIds.add(nestedId));
    } catch (error) {
      if (!(error instanceof SourceError)) {
        throw error;
      }
      problems.push(error.message);
    }
  }
  return { definitions, problems };
}
