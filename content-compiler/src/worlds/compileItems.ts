import type { SourceNode } from '../sources/SourceNode';

/**
 * Compiles the parsed items of the list at `listNode`, and reports each item's problems at its line.
 * Returns undefined for an empty list, or if any item fails.
 */
export async function compileItems<Source, Result>(
  listNode: SourceNode,
  sources: Source[] | undefined,
  compileItem: (source: Source, node: SourceNode) => Result | Promise<Result | undefined>,
): Promise<[Result, ...Result[]] | undefined> {
  const results: Result[] = [];
  for (const [index, source] of (sources ?? []).entries()) {
    const node = listNode.getChild(index);
    const result = await node.captureProblems(() => compileItem(source, node));
    if (result !== undefined) {
      results.push(result);
    }
  }
  const [first, ...others] = results;
  return first !== undefined && results.length === sources?.length ? [first, ...others] : undefined;
}
