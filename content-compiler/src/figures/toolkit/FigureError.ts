/** An authoring error in a figure. `problems` holds one message for each cause. */
export class FigureError extends Error {
  readonly problems: string[];

  constructor(problems: string | string[]) {
    const distinctProblems = [...new Set([problems].flat())];
    super(distinctProblems.join('\n'));
    this.name = 'FigureError';
    this.problems = distinctProblems;
  }
}
