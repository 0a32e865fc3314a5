import { translate } from '@/lang/translate'
import type { Error as ErrorBody } from '@/types/api.generated'

/** A failed request. It keeps no URL or header, so it is safe in a crash report. */
export class ApiError extends Error {
  constructor(
    readonly body: ErrorBody,
    /** Undefined when no response arrived. */
    readonly status?: number,
  ) {
    super(`Request failed with status=${status}, code=${body.code}`)
  }
}

export const getErrorMessage = (error: unknown): string =>
  error instanceof ApiError ? error.body.message : translate('ERROR_UNEXPECTED')
