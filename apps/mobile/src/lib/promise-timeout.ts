/** Settles as `promise` does, or resolves with `null` after `timeoutMs`. */
export function applyTimeout<Value>(
  promise: Promise<Value>,
  timeoutMs: number,
): Promise<Value | null> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), timeoutMs);
    void promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
