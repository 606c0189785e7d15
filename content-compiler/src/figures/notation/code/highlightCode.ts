import { common, createLowlight } from 'lowlight';

import { createSyntaxError } from '../../diagrams/primitives';

const lowlight = createLowlight(common);

type SyntaxNode = ReturnType<typeof lowlight.highlight>['children'][number];

const SCOPES_BY_COLOR = {
  purple: ['keyword', 'selector-tag', 'meta'],
  green: ['string', 'regexp', 'addition'],
  orange: ['number', 'literal', 'symbol'],
  blue: ['title', 'name', 'section', 'selector-class', 'selector-id'],
  teal: ['built_in', 'type', 'attr', 'attribute'],
  red: ['deletion'],
  muted: ['comment'],
  ink: ['subst'],
};

const COLOR_BY_CLASS = new Map(
  Object.entries(SCOPES_BY_COLOR).flatMap(([color, scopes]) =>
    scopes.map((scope) => [`hljs-${scope}`, color]),
  ),
);

interface CodeToken {
  text: string;
  color: string;
}

function listTokens(node: SyntaxNode, inheritedColor: string): CodeToken[] {
  if (node.type === 'text') return [{ text: node.value, color: inheritedColor }];
  if (node.type !== 'element') return [];
  const [className] = [node.properties.className].flat();
  const color = COLOR_BY_CLASS.get(String(className)) ?? inheritedColor;
  return node.children.flatMap((child) => listTokens(child, color));
}

export function highlightCode(sourceCode: string, language: string): CodeToken[] {
  if (!lowlight.registered(language)) {
    throw createSyntaxError(
      `language text, html, ${lowlight.listLanguages().join(', ')}`,
      language,
    );
  }
  return lowlight
    .highlight(language, sourceCode)
    .children.flatMap((node) => listTokens(node, 'ink'));
}
