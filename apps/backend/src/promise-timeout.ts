/** Resolves with `true` when `promise` settles, or with `false` after `timeoutMs`. */
export function waitUntilSettled(promise: Promise<unknown>, timeoutMs: number): Promise<boolean> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, timeoutMs, false);
    function handleSettlement(): void {
      clearTimeout(timer);
      resolve(true);
    }
    promise.then(handleSettlement, handleSettlement);
  });
}
