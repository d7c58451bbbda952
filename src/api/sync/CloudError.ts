import type { CloudFailure } from '../../types/sync';

export class CloudError extends Error {
  readonly failure: CloudFailure;

  constructor(failure: CloudFailure) {
    super(`Cloud request failed with code ${failure.code}`);
    this.failure = failure;
  }
}

export function findCloudFailure(error: unknown): CloudFailure | undefined {
  return error instanceof CloudError ? error.failure : undefined;
}
