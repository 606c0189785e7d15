import MagicString from 'magic-string';
import { defaultTreeAdapter, parse, parseFragment } from 'parse5';
import type { DefaultTreeAdapterMap, Token } from 'parse5';

import { createDataUrl, wrapHandler } from './errorDetails';
import { instrumentScript } from '../script/instrumentScript';

type Element = DefaultTreeAdapterMap['element'];
type ParentNode = DefaultTreeAdapterMap['parentNode'];

/** These open a speculative connection, which the content security policy does not block. */
export const CONNECTING_TAG_NAMES = ['frame', 'iframe', 'link', 'meta'];

const SCRIPT_TYPE_PATTERN = /^(|module|(text|application)\/javascript)$/i;
const PARSER_OPTIONS = { sourceCodeLocationInfo: true };

function listElements(parent: ParentNode): Element[] {
  const { childNodes } = 'content' in parent ? parent.content : parent;
  return childNodes.flatMap((node) => ('tagName' in node ? [node, ...listElements(node)] : []));
}

function isScript({ tagName, attrs }: Element): boolean {
  const type = attrs.find(({ name }) => name === 'type')?.value ?? '';
  return tagName === 'script' && SCRIPT_TYPE_PATTERN.test(type);
}

function findTextLocation({ childNodes }: Element): Token.Location | null | undefined {
  return childNodes.find(defaultTreeAdapter.isTextNode)?.sourceCodeLocation;
}

function escapeAttribute(value: string): string {
  return value.replaceAll('&', '&amp;').replaceAll('"', '&quot;');
}

/** Leaves the end tag, which the engine ignores. */
function removeElement(output: MagicString, element: Element): void {
  for (const location of [element.sourceCodeLocation?.startTag, findTextLocation(element)]) {
    if (!location) continue;
    const lineBreaks = '\n'.repeat(location.endLine - location.startLine);
    output.update(location.startOffset, location.endOffset, `<!--${lineBreaks}-->`);
  }
}

function instrumentScriptElement(output: MagicString, element: Element): void {
  const location = findTextLocation(element);
  if (!location) return;
  const { startOffset, endOffset, startLine } = location;
  const script = instrumentScript(output.original.slice(startOffset, endOffset), startLine);
  const tagEndOffset = startOffset - '>'.length;
  output.update(tagEndOffset, endOffset, ` src="${createDataUrl(script, startLine)}">${script}`);
}

function instrumentHandlers(output: MagicString, element: Element): void {
  for (const { name, value } of element.attrs) {
    const location = element.sourceCodeLocation?.attrs?.[name];
    if (location && name.startsWith('on') && name in HTMLBodyElement.prototype) {
      const handler = wrapHandler(escapeAttribute(instrumentScript(value, location.startLine)));
      output.update(location.startOffset, location.endOffset, `${name}="${handler}"`);
    }
  }
}

/** Instruments scripts and event handlers, and removes `CONNECTING_TAG_NAMES`. No line moves. */
function instrumentTree(source: string, root: ParentNode): string {
  const output = new MagicString(source);
  for (const element of listElements(root)) {
    if (CONNECTING_TAG_NAMES.includes(element.tagName)) {
      removeElement(output, element);
    } else {
      instrumentHandlers(output, element);
      if (isScript(element)) instrumentScriptElement(output, element);
    }
  }
  return output.toString();
}

export function instrumentDocument(source: string): string {
  return instrumentTree(source, parse(source, PARSER_OPTIONS));
}

export function instrumentFragment(source: string): string {
  return instrumentTree(source, parseFragment(source, PARSER_OPTIONS));
}
