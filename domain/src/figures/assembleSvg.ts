import { createSvgDocument } from './svgElement';

/** The first alternative consumes CDATA sections, so that text which quotes markup is skipped. */
const ID_PATTERN = /<!\[CDATA\[[^]*?\]\]>|( id="|href="#|="url\(#)([^")]+)/g;

interface AssemblyOptions {
  height: number;
  /** Markup by id. */
  definitions: Record<string, string>;
  /** Keeps ids distinct between the SVG documents that are mounted together. */
  idPrefix: string;
}

/** Returns the ids that `markup` refers to but does not define. */
export function listExternalIds(markup: string): string[] {
  const ids = new Set(Array.from(markup.matchAll(ID_PATTERN), ([, , id]) => id));
  return [...ids].filter((id) => id !== undefined).filter((id) => !markup.includes(` id="${id}"`));
}

/** Returns a complete SVG document with those `definitions` that `markup` needs. */
export function assembleSvg(
  markup: string,
  { height, definitions, idPrefix }: AssemblyOptions,
): string {
  const requiredIds = new Set(listExternalIds(markup));
  let definitionMarkup = '';
  // Iterating over a Set also visits the ids that the loop adds.
  for (const id of requiredIds) {
    const definition = definitions[id] ?? '';
    definitionMarkup += definition;
    listExternalIds(definition).forEach((nestedId) => requiredIds.add(nestedId));
  }
  const body = definitionMarkup ? `<defs>${definitionMarkup}</defs>${markup}` : markup;
  const prefixedBody = body.replace(ID_PATTERN, (match, opening?: string, id?: string) =>
    opening ? opening + idPrefix + id : match,
  );
  return createSvgDocument(prefixedBody, height);
}
