import { SourceError } from '../../../sources/SourceError';
import {
  createSyntaxError,
  type EdgeStyle,
  type Label,
  parseChain,
  parseLabel,
  splitEntry,
} from '../primitives';

const MAX_NODE_COUNT = 16;

interface FlowEdge {
  sourceId: string;
  targetId: string;
  label: Label;
  style: EdgeStyle;
}

export interface Flow {
  nodes: Map<string, Label>;
  edges: FlowEdge[];
}

/** A node's id is its title in `lines`. `labelSources` gives an id another label. */
export function parseFlow(lines: string[], labelSources: Record<string, string>): Flow {
  const nodes = new Map<string, Label>();
  const edges: FlowEdge[] = [];
  const mergeNode = (id: string, label: Label): void => {
    const known = nodes.get(id);
    const { title, detail = known?.detail, icon = known?.icon, hue = known?.hue } = label;
    nodes.set(id, { title, detail, icon, hue });
  };

  for (const line of lines) {
    const [chain, edgeLabel] = splitEntry(line);
    const { operands, connectors } = parseChain(chain);
    const labels = operands.map(parseLabel);
    if (
      labels.some(({ title }) => !title) ||
      (connectors.length === 0 && (edgeLabel || /→|<-|=>/.test(chain)))
    ) {
      throw createSyntaxError('an edge such as "Seed -> Sprout: water"', line);
    }
    labels.forEach((label) => mergeNode(label.title, label));
    connectors.forEach((style, index) => {
      const [sourceId = '', targetId = ''] = labels.slice(index).map(({ title }) => title);
      if (sourceId === targetId)
        throw createSyntaxError('an edge between two different nodes', line);
      edges.push({
        sourceId,
        targetId,
        style,
        label: parseLabel(index === connectors.length - 1 ? edgeLabel : ''),
      });
    });
  }
  for (const [id, source] of Object.entries(labelSources)) {
    if (!nodes.has(id)) throw createSyntaxError('each key of nodes to occur in edges', id);
    mergeNode(id, parseLabel(source));
  }
  if (nodes.size > MAX_NODE_COUNT) {
    throw new SourceError(`expected at most ${MAX_NODE_COUNT} flow nodes, received ${nodes.size}`);
  }
  return { nodes, edges };
}
