/** An authoring error, as opposed to a defect in the compiler. It has one problem for each cause. */
export class SourceError extends Error {
  readonly problems: string[];

  constructor(problems: string | string[]) {
    const distinctProblems = [...new Set([problems].flat())];
    super(distinctProblems.join('\n'));
    this.name = 'SourceError';
    this.problems = distinctProblems;
  }
}
