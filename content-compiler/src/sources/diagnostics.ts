export interface SourceLocation {
  /** Relative to the content directory, with forward slashes. */
  file: string;
  line: number;
}

export interface Diagnostic extends SourceLocation {
  message: string;
}

/** Returns one `file:line: cause` line for each distinct diagnostic, by file and line. */
export function formatDiagnostics(diagnostics: Diagnostic[]): string[] {
  const lines = diagnostics
    .toSorted((left, right) => left.file.localeCompare(right.file) || left.line - right.line)
    .map(({ file, line, message }) => `content/${file}:${line}: ${message}`);
  return [...new Set(lines)];
}
