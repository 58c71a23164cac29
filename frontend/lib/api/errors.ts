import type { ErrorBody } from '@neeljyot/domain/contracts/errors';
import { t } from 'i18next';

/** A failed call. Its message is ready to show. The status is 0 when no answer came. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly body: ErrorBody,
  ) {
    super(body.message);
  }
}

export const offlineError = () =>
  new ApiError(0, { code: 'offline', message: t('common.offline') });

export function hasCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.body.code === code;
}

/** The server understood and said no, so asking again will not help. */
export function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status >= 400 && error.status < 500;
}

/** What was asked for is gone, or no longer this user's to see. */
export const isWithheld = (error: unknown) => isRefusal(error) && error.status !== 429;

export function describeError(error: unknown): string {
  return error instanceof ApiError ? error.message : t('common.unexpected');
}
