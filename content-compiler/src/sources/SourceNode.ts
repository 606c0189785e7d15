import { isMap, isNode, isSeq, LineCounter, parseDocument } from 'yaml';
import type { z } from 'zod';

import { describeIssue } from './describeIssue';
import type { Diagnostic, SourceLocation } from './diagnostics';
import { lintYaml, listPasteArtifacts, listSyntaxErrors, maskUnquotedColons } from './lintYaml';
import { SourceError } from './SourceError';
import { convertNode } from './yamlValue';

const YAML_OPTIONS = { schema: 'failsafe', prettyErrors: false };

interface SourceFile {
  file: string;
  lineCounter: LineCounter;
  diagnostics: Diagnostic[];
  /** Lines with a YAML problem. Any other problem on such a line is a consequence of it. */
  malformedLines: Set<number>;
}

/** A value in a YAML file, possibly absent, that reports problems at its own line. */
export class SourceNode {
  constructor(
    private readonly sourceFile: SourceFile,
    private readonly node: unknown,
    private readonly path: string[] = [],
    private readonly offset = 0,
  ) {}

  get value(): unknown {
    return convertNode(this.node);
  }

  /** The keys of a map in source order. Empty for any other value. */
  get keys(): string[] {
    return isMap(this.node) ? this.node.items.map(({ key }) => String(key)) : [];
  }

  get location(): SourceLocation {
    const { file, lineCounter } = this.sourceFile;
    return { file, line: lineCounter.linePos(this.offset).line };
  }

  /** An absent child has the location of its parent. */
  getChild(key: PropertyKey): SourceNode {
    const { node } = this;
    const name = String(key);
    const pair = isMap(node) ? node.items.find((item) => String(item.key) === name) : undefined;
    const child = isSeq(node) ? node.items[Number(name)] : pair?.value;
    const firstNode = pair?.key ?? child;
    const offset = isNode(firstNode) ? firstNode.range?.[0] : this.offset;
    return new SourceNode(this.sourceFile, child, [...this.path, name], offset);
  }

  reportProblem(cause: string): void {
    const { location, path, sourceFile } = this;
    if (!sourceFile.malformedLines.has(location.line)) {
      const message = path.length > 0 ? `${path.join('.')}: ${cause}` : cause;
      sourceFile.diagnostics.push({ ...location, message });
    }
  }

  /** Returns the parsed value, or reports every issue and returns undefined. */
  parseValue<Value>(schema: z.ZodType<Value>): Value | undefined {
    const { data, error } = schema.safeParse(this.value, { error: describeIssue });
    for (const issue of error?.issues ?? []) {
      const node = issue.path.reduce<SourceNode>((parent, key) => parent.getChild(key), this);
      if (issue.code === 'unrecognized_keys') {
        issue.keys.forEach((key) => node.getChild(key).reportProblem('unknown key'));
      } else {
        node.reportProblem(issue.message);
      }
    }
    return data;
  }

  /** Returns the result of `compile`, or reports its authoring errors and returns undefined. */
  async captureProblems<Result>(compileValue: () => Result): Promise<Awaited<Result> | undefined> {
    try {
      return await compileValue();
    } catch (error) {
      if (!(error instanceof SourceError)) {
        const { file, line } = this.location;
        throw new Error(`compiler failure at ${file}:${line}: ${error}`, { cause: error });
      }
      error.problems.forEach((problem) => this.reportProblem(problem));
      return undefined;
    }
  }
}

/** Parses `text` with every scalar as a string. Problems are appended to `diagnostics`. */
export function parseSource(file: string, text: string, diagnostics: Diagnostic[]): SourceNode {
  const lineCounter = new LineCounter();
  const original = parseDocument(text, { ...YAML_OPTIONS, lineCounter });
  const maskedText = maskUnquotedColons(original, text);
  const document = maskedText === text ? original : parseDocument(maskedText, YAML_OPTIONS);
  const malformedLines = new Set<number>();
  const problems = [
    ...listPasteArtifacts(text),
    ...listSyntaxErrors(original),
    ...lintYaml(document, text),
  ];
  for (const { offset, message } of problems) {
    const { line } = lineCounter.linePos(offset);
    if (!malformedLines.has(line)) {
      malformedLines.add(line);
      diagnostics.push({ file, line, message });
    }
  }
  return new SourceNode({ file, lineCounter, diagnostics, malformedLines }, document.contents);
}
