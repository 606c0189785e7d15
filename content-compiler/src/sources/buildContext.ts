import type { Diagnostic } from './diagnostics';

export interface BuildOptions {
  contentDirectory: string;
  cacheDirectory: string;
  /** Identifies the compiler's code and dependencies in the cache keys of `compileSource`. */
  compilerHash: string;
  /** Files and directories relative to `contentDirectory`. An empty list selects everything. */
  selectedPaths: string[];
}

/** The state that the pack builders of one run share. */
export interface BuildContext extends BuildOptions {
  diagnostics: Diagnostic[];
}

export function createBuildContext(options: BuildOptions): BuildContext {
  return { ...options, diagnostics: [] };
}

function containsPath(parentPath: string, childPath: string): boolean {
  return `${childPath}/`.startsWith(`${parentPath}/`);
}

/** Whether all or part of `sourcePath` is selected. */
export function isSelected({ selectedPaths }: BuildOptions, sourcePath: string): boolean {
  return (
    selectedPaths.length === 0 ||
    selectedPaths.some((path) => containsPath(path, sourcePath) || containsPath(sourcePath, path))
  );
}

export function isFullySelected({ selectedPaths }: BuildOptions, sourcePath: string): boolean {
  return selectedPaths.length === 0 || selectedPaths.some((path) => containsPath(path, sourcePath));
}

export function listSelectedDiagnostics(context: BuildContext): Diagnostic[] {
  return context.diagnostics.filter(({ file }) => isSelected(context, file));
}

/** Wraps `loadResult` to run once per context, so that several pack builders can share its result. */
export function memoizeLoader<Result>(
  loadResult: (context: BuildContext) => Promise<Result>,
): (context: BuildContext) => Promise<Result> {
  const resultByContext = new WeakMap<BuildContext, Promise<Result>>();
  return (context) => {
    const result = resultByContext.get(context) ?? loadResult(context);
    resultByContext.set(context, result);
    return result;
  };
}
