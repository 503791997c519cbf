import type { CalendarDate } from './calendarDate';

export type DateViolationCode =
  'dateBeforeBirth' | 'dateInFuture' | 'looseDateAfterLostDate' | 'birthDateAfterToothDate';

export type AmountErrorCode =
  | 'amountRequired'
  | 'amountNegative'
  | 'amountInvalid'
  | 'amountTooPrecise'
  | 'amountTooLarge'
  | 'amountCurrencyMismatch';

type PlainErrorCode =
  | AmountErrorCode
  | 'nameRequired'
  | 'nameTooLong'
  | 'dateRequired'
  | 'storyTooLong'
  | 'presentTextTooLong'
  | 'invalidToothState'
  | 'targetToothOccupied'
  | 'recordNotFound'
  | 'childReadOnly'
  | 'plusRequired'
  | 'photoUnreadable'
  | 'storageFull'
  | 'unexpected';

/** The serializable cause of a failure. Each `code` has a message under `errors` in the locales. */
export type ErrorDetails =
  { code: DateViolationCode; conflictingDate: CalendarDate } | { code: PlainErrorCode };

/** A failure whose cause the app can name to the user. */
export class AppError extends Error {
  readonly details: ErrorDetails;

  constructor(details: ErrorDetails, options?: ErrorOptions) {
    super(`Operation refused: ${JSON.stringify(details)}`, options);
    this.details = details;
  }
}

/** Throws the result of a `validate…` function unless it is null. */
export function assertValid(violation: ErrorDetails | null): void {
  if (violation) throw new AppError(violation);
}

// SQLite, Android and iOS report a full disk only in the text of the error.
const STORAGE_FULL_PATTERN = /ENOSPC|SQLITE_FULL|disk is full|no space left|(enough|out of) space/i;

/** Native errors have a `code` too, but unlike `ErrorDetails` they also have a `message`. */
export function isErrorDetails(value: unknown): value is ErrorDetails {
  return typeof value === 'object' && value !== null && 'code' in value && !('message' in value);
}

/** Returns the `code` with which a native module rejected, or an empty string if it has none. */
export function getNativeErrorCode(error: unknown): string {
  return error instanceof Error && 'code' in error ? String(error.code) : '';
}

/** Drizzle wraps SQLite's error in one whose message quotes the parameters, so only the root cause is read. */
function getRootCause(error: unknown): unknown {
  return error instanceof Error && error.cause ? getRootCause(error.cause) : error;
}

export function toErrorDetails(error: unknown): ErrorDetails {
  if (error instanceof AppError) return error.details;
  const isStorageFull = STORAGE_FULL_PATTERN.test(String(getRootCause(error)));
  return { code: isStorageFull ? 'storageFull' : 'unexpected' };
}
