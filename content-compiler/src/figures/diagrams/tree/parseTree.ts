import type { Hue } from '@tawny/domain/figures';

import { SourceError } from '../../../sources/SourceError';
import { getSeriesHue } from '../../toolkit';
import { createSyntaxError, type Label, parseLabel, splitEntry } from '../primitives';

const MAX_NODE_COUNT = 31;
const JUNCTION_TITLE = '.';

export interface TreeNode {
  /** A junction is an unlabelled branch point. A spacer reserves the position of an absent child. */
  role: 'node' | 'junction' | 'spacer';
  label: Label;
  /** Labels the edge from the parent. */
  edgeLabel: Label;
  hue: Hue;
  children: TreeNode[];
}

function parseNode(line: string, inheritedHue: Hue): TreeNode {
  const [labelSource, edgeSource] = splitEntry(line);
  const label = parseLabel(labelSource);
  const node = {
    label,
    edgeLabel: parseLabel(edgeSource),
    hue: label.hue ?? inheritedHue,
    children: [],
  };
  if (label.title === JUNCTION_TITLE) return { ...node, role: 'junction', label: { title: '' } };
  return { ...node, role: label.title || label.icon ? 'node' : 'spacer' };
}

/** Parses an indented outline. Each branch of the root has a hue, which its descendants inherit. */
export function parseTree(outline: string): TreeNode {
  const [rootLine = '', ...lines] = outline.split('\n').filter((line) => line.trim());
  if (lines.length === 0 || lines.length >= MAX_NODE_COUNT) {
    throw new SourceError(
      `expected a "|" block of 2 to ${MAX_NODE_COUNT} tree lines, received ${lines.length + 1}`,
    );
  }
  const root = parseNode(rootLine, 'grey');
  let ancestors = [{ node: root, indent: rootLine.search(/\S/) }];
  for (const line of lines) {
    const indent = line.search(/\S/);
    ancestors = ancestors.filter((ancestor) => ancestor.indent < indent);
    const parent = ancestors.at(-1)?.node;
    if (!parent) throw createSyntaxError('one root with every other line indented below it', line);
    const node = parseNode(line, parent === root ? getSeriesHue(root.children.length) : parent.hue);
    parent.children.push(node);
    ancestors.push({ node, indent });
  }
  return root;
}
