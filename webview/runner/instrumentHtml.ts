import MagicString from 'magic-string';
import { type DefaultTreeAdapterMap, parse } from 'parse5';

import { instrumentScript } from './instrumentScript';

type Element = DefaultTreeAdapterMap['element'];

const SCRIPT_TYPE_PATTERN = /^(|module|(text|application)\/javascript)$/i;
/** Chromium opens a connection for these even when the content security policy blocks the request. */
const CONNECTING_ATTRIBUTES = ['iframe src', 'frame src', 'link href', 'meta http-equiv'];

function listElements({ childNodes }: DefaultTreeAdapterMap['parentNode']): Element[] {
  return childNodes.flatMap((node) => ('tagName' in node ? [node, ...listElements(node)] : []));
}

function isScript({ tagName, attrs }: Element): boolean {
  const type = attrs.find(({ name }) => name === 'type')?.value ?? '';
  return tagName === 'script' && SCRIPT_TYPE_PATTERN.test(type);
}

function escapeAttribute(value: string): string {
  return value.replaceAll('&', '&amp;').replaceAll('"', '&quot;');
}

/** Instruments a document's scripts and event handlers, and disables `CONNECTING_ATTRIBUTES`. */
export function instrumentHtml(source: string): string {
  const output = new MagicString(source);
  for (const element of listElements(parse(source, { sourceCodeLocationInfo: true }))) {
    const textLocation = element.childNodes[0]?.sourceCodeLocation;
    if (isScript(element) && textLocation) {
      const { startOffset, endOffset, startLine } = textLocation;
      const script = instrumentScript(source.slice(startOffset, endOffset), startLine);
      output.update(startOffset, endOffset, script);
    }
    for (const { name, value } of element.attrs) {
      const location = element.sourceCodeLocation?.attrs?.[name];
      if (!location) continue;
      if (CONNECTING_ATTRIBUTES.includes(`${element.tagName} ${name}`)) {
        output.appendLeft(location.startOffset, 'data-');
      } else if (name.startsWith('on') && name in HTMLBodyElement.prototype) {
        const handler = escapeAttribute(instrumentScript(value, location.startLine));
        output.update(location.startOffset, location.endOffset, `${name}="${handler}"`);
      }
    }
  }
  return output.toString();
}
