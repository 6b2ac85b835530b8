import { runInThisContext } from "node:vm";

/** Node's `fetch`, for tests with a local server. The global one is Expo's, which needs a phone. */
export const nodeFetch: typeof fetch = runInThisContext("fetch");
