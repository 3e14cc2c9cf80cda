export type ApiErrorReason =
  /** The server is unreachable, or the request timed out. */
  | 'offline'
  /** The reply is not the API's, such as a captive portal's page. */
  | 'invalidReply'
  | 'unauthorized'
  | 'membershipRequired'
  | 'notFound'
  | 'preconditionFailed'
  /** Any other error status, such as 429 or 5xx. */
  | 'serverError';

const REASONS_BY_STATUS = new Map<number, ApiErrorReason>([
  [401, 'unauthorized'],
  [403, 'membershipRequired'],
  [404, 'notFound'],
  [412, 'preconditionFailed'],
]);

export class ApiError extends Error {
  readonly reason: ApiErrorReason;

  constructor(reason: ApiErrorReason, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'ApiError';
    this.reason = reason;
  }
}

export function createStatusError(status: number, url: string): ApiError {
  return new ApiError(
    REASONS_BY_STATUS.get(status) ?? 'serverError',
    `${url} answered with status ${status}`,
  );
}

/** The cause of a failed network action. An error from outside the API is a local storage error. */
export type FailureReason = ApiErrorReason | 'storage';

export function getFailureReason(error: unknown): FailureReason {
  return error instanceof ApiError ? error.reason : 'storage';
}
