import type { Diagnostic } from './diagnostics';
import { parseSource, type SourceNode } from './SourceNode';

export interface SourceText {
  /** Relative to the content directory. */
  file: string;
  text: string;
}

export interface CompiledText<Result> {
  result: Result;
  diagnostics: Diagnostic[];
}

export type CompileRoot<Result> = (root: SourceNode) => Result | Promise<Result>;

function findEncodingProblems(file: string, text: string): Diagnostic[] {
  const lineIndex = text.split('\n').findIndex((line) => line.includes('\uFFFD'));
  const message = 'invalid UTF-8; save the file as UTF-8';
  return lineIndex < 0 ? [] : [{ file, line: lineIndex + 1, message }];
}

export async function compileText<Result>(
  { file, text }: SourceText,
  compileRoot: CompileRoot<Result>,
): Promise<CompiledText<Result>> {
  const diagnostics = findEncodingProblems(file, text);
  return { result: await compileRoot(parseSource(file, text, diagnostics)), diagnostics };
}
