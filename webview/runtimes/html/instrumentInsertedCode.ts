import { CONNECTING_TAG_NAMES, instrumentFragment } from './instrumentHtml';
import { GUARD_NAME } from '../script/deadlineGuard';
import { instrumentScript } from '../script/instrumentScript';

type ConvertText = (text: string) => string;
/** A prototype, and the names of some of its methods and setters. */
type Members = [prototype: object, names: string[]];

/** Absent before iOS 26, where the app's watchdog ends a loop in an inserted script. */
declare const trustedTypes:
  { createPolicy(name: string, rules: Record<string, ConvertText>): void } | undefined;

/** `DOMParser` is omitted, because its documents are inert and scripts read them as data. */
const MARKUP_PARSERS: Members[] = [
  [Element.prototype, ['innerHTML', 'outerHTML', 'insertAdjacentHTML', 'setHTMLUnsafe']],
  [ShadowRoot.prototype, ['innerHTML', 'setHTMLUnsafe']],
  [Document.prototype, ['write', 'writeln', 'execCommand']],
  [Range.prototype, ['createContextualFragment']],
];
const ELEMENT_FACTORIES: Members = [Document.prototype, ['createElement', 'createElementNS']];

const CONNECTING_TAG_PATTERN = new RegExp(`<(${CONNECTING_TAG_NAMES.join('|')})\\b`, 'i');
/** A loop keyword with no guard call on the rest of its line. */
const UNGUARDED_LOOP_PATTERN = new RegExp(`\\b(for|while)\\s*\\((?!.*${GUARD_NAME})`);

/** Parsing all markup would make `innerHTML +=` in a loop many times slower. */
function instrumentMarkup(markup: string): string {
  const needsParsing = CONNECTING_TAG_PATTERN.test(markup) || UNGUARDED_LOOP_PATTERN.test(markup);
  return needsParsing ? instrumentFragment(markup) : markup;
}

function getInertTagName(tagName: string): string {
  return CONNECTING_TAG_NAMES.includes(tagName.toLowerCase()) ? 'template' : tagName;
}

function convertStringArguments([prototype, names]: Members, convertText: ConvertText): void {
  for (const name of names) {
    const descriptor = Object.getOwnPropertyDescriptor(prototype, name);
    if (!descriptor) continue;
    const key = descriptor.set ? 'set' : 'value';
    Object.defineProperty(prototype, name, {
      [key](...values: unknown[]): unknown {
        return descriptor[key].apply(
          this,
          values.map((value) => (typeof value === 'string' ? convertText(value) : value)),
        );
      },
    });
  }
}

/** Applies the rules of `instrumentDocument` to the markup, elements and code that a script adds. */
export function instrumentInsertedCode(): void {
  for (const members of MARKUP_PARSERS) convertStringArguments(members, instrumentMarkup);
  convertStringArguments(ELEMENT_FACTORIES, getInertTagName);

  if (typeof trustedTypes === 'undefined') return;
  // The engine passes the text of every new script element and handler through the default policy.
  trustedTypes.createPolicy('default', {
    createScript: (script) => instrumentScript(script),
    createScriptURL: (url) => url,
    createHTML: (markup) => markup,
  });
}
