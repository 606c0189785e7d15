import { isMap, isScalar, isSeq } from 'yaml';

type YamlMap = Record<string, unknown>;

/** An object enumerates integer-like keys in numeric order, so the source order is kept here. */
const entriesByMap = new WeakMap<YamlMap, [string, unknown][]>();

export function isYamlMap(value: unknown): value is YamlMap {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Converts a YAML node to strings, arrays and plain objects. */
export function convertNode(node: unknown): unknown {
  if (isSeq(node)) {
    return node.items.map(convertNode);
  }
  if (isMap(node)) {
    const entries = node.items.map(({ key, value }): [string, unknown] => [
      String(key),
      convertNode(value),
    ]);
    const map = Object.fromEntries(entries);
    entriesByMap.set(map, entries);
    return map;
  }
  return isScalar(node) ? node.value : undefined;
}

/** Returns the entries of a map from `convertNode` in source order. */
export function listEntries(map: YamlMap): [string, unknown][] {
  const entries = entriesByMap.get(map);
  if (!entries) {
    throw new TypeError(`map with keys ${Object.keys(map).join()} is not from convertNode`);
  }
  return entries;
}
