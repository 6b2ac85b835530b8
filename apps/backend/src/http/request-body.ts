import type { AppContext } from "./app-context";

/** Whether the client disconnected before it had sent the whole body. */
export function isBodyTruncated({ env }: Pick<AppContext, "env">): boolean {
  return env !== undefined && env.incoming.destroyed && !env.incoming.complete;
}
