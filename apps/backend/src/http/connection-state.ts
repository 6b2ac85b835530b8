import { RequestError } from "../errors";
import type { AppContext } from "./app-context";

/** Whether the client disconnected before it had sent the whole body. */
export function isBodyTruncated({ env }: Pick<AppContext, "env">): boolean {
  return env !== undefined && env.incoming.destroyed && !env.incoming.complete;
}

/** Ends a request whose client has disconnected, so that it takes no further resources. */
export function assertConnected({ env }: AppContext): void {
  if (env?.outgoing.destroyed) {
    throw new RequestError("validation_failed", "the connection closed before the response");
  }
}
