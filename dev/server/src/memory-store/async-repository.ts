type AsyncMethods = Record<string, (...parameters: never[]) => Promise<unknown>>;

type SynchronousMethods<Repository extends AsyncMethods> = {
  [Name in keyof Repository]: (
    ...parameters: Parameters<Repository[Name]>
  ) => Awaited<ReturnType<Repository[Name]>>;
};

/** Implements a repository's promise-returning interface with synchronous methods. */
export function createAsyncRepository<Repository extends AsyncMethods>(
  methods: NoInfer<SynchronousMethods<Repository>>,
): Repository {
  const entries = Object.entries<(...parameters: never[]) => unknown>(methods).map(
    ([name, method]) => [
      name,
      (...parameters: never[]) => new Promise((resolve) => resolve(method(...parameters))),
    ],
  );
  return Object.fromEntries(entries) as Repository;
}
