/** Rejects with `timeoutError` unless `promise` settles within `timeoutMs`. */
export function applyTimeout<Result>(
  promise: Promise<Result>,
  timeoutMs: number,
  timeoutError: Error,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(timeoutError), timeoutMs);
    promise.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
