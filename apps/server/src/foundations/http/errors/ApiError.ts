import { serverFull } from '@notebook/model';

/** A refusal. The app words it from `code`; `message` is for developers. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    /** Further fields of the reply. */
    readonly details: Record<string, string | number> = {},
  ) {
    super(message);
  }
}

export function unauthorized(): ApiError {
  return new ApiError(401, 'unauthorized', 'Sign in again');
}

export function forbidden(): ApiError {
  return new ApiError(403, 'forbidden', 'You have no access to this');
}

export function notFound(): ApiError {
  return new ApiError(404, 'not-found', 'There is no such thing');
}

export function invalidRequest(message: string): ApiError {
  return new ApiError(400, 'invalid-request', message);
}

export function cannotStore(): ApiError {
  return new ApiError(507, serverFull, 'The server cannot store anything now; try again later');
}
