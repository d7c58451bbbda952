export type DataProblem = 'newerVersion' | 'damaged';

/** The database was read, but this version of the app cannot use its content. */
export class UnreadableDataError extends Error {
  readonly problem: DataProblem;

  constructor(problem: DataProblem, message: string) {
    super(message);
    this.problem = problem;
  }
}
