export class TimeoutError extends Error {
  constructor(timeoutMs: number) {
    super(`No result within ${timeoutMs} ms`);
  }
}

/** `promise` keeps running after the timeout. Only the wait for it ends. */
export function rejectAfterTimeout<Result>(
  promise: Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new TimeoutError(timeoutMs)), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
