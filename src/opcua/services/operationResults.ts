import type { StatusCode } from '../builtInTypes';
import { ResponseMissingError, ServiceError } from '../errors';

export function isServiceFault(error: unknown, statusCode: StatusCode): boolean {
  return error instanceof ServiceError && error.statusCode === statusCode;
}

/** Results are matched to operations by index, so any other count makes all of them unusable. */
export function checkResultCount(results: readonly unknown[], operationCount: number): void {
  if (results.length !== operationCount) {
    const message = `resultCount ${results.length} differs from operationCount ${operationCount}`;
    throw new ResponseMissingError('responseMalformed', message);
  }
}

export function getSingleResult<Result>(results: readonly Result[]): Result {
  checkResultCount(results, 1);
  return results[0] as Result;
}
