let commitCount = 0;

// A renderer that loads after this module reports to it as it would to React DevTools.
globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
  supportsFiber: true,
  inject: () => 1,
  onCommitFiberRoot: () => commitCount++,
};

export function getCommitCount() {
  return commitCount;
}
