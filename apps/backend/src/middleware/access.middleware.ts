import type { AccessLevel, GuestAccessLevel } from "@decivino/common";
import { idParamsSchema, type User } from "@decivino/validators";
import type { MiddlewareHandler } from "hono";
import { assertNotSuspended, assertOperatorAccess } from "../controllers/authorization";
import { consumeRateLimits } from "../controllers/rate-limits";
import { authenticateToken } from "../controllers/sessions.controller";
import type { BackendDependencies } from "../dependencies";
import { RequestError } from "../errors";
import type { AppContext, AppEnvironment } from "../http/app-context";
import { parseInput } from "../http/request-input";

const BEARER_TOKEN_PATTERN = /^Bearer +(\S+)$/i;

async function authorizeUser(
  { dataStore, config }: BackendDependencies,
  access: Exclude<AccessLevel, GuestAccessLevel>,
  user: User,
  { req: request }: AppContext,
): Promise<void> {
  const isWrite = request.method !== "GET" && request.method !== "HEAD";
  if (isWrite) await consumeRateLimits(dataStore, config, { writesPerUser: user.id });

  if (access === "member") return;
  if (isWrite) assertNotSuspended(user);
  if (access === "contributor") return;

  // The role is checked before any lookup, so a member cannot tell a hidden record from an unknown one.
  const allowedRoles = access === "admin" ? ["admin"] : ["operator", "admin"];
  if (!allowedRoles.includes(user.role)) {
    const message = `role must be ${allowedRoles.join(" or ")}, received ${user.role}`;
    throw new RequestError("forbidden", message);
  }
  if (typeof access === "object") {
    const { id } = parseInput(idParamsSchema, request.param());
    await assertOperatorAccess(dataStore, user, access, id);
  }
}

/** Returns the middleware that enforces `access` and sets the `session` variable. */
export function createAccessMiddleware(
  dependencies: BackendDependencies,
  access: Exclude<AccessLevel, "public">,
): MiddlewareHandler<AppEnvironment> {
  return async (context, next) => {
    const token = BEARER_TOKEN_PATTERN.exec(context.req.header("Authorization") ?? "")?.[1];
    const session = token ? await authenticateToken(dependencies, token) : undefined;
    if (access !== "personalized") {
      if (!session) throw new RequestError("unauthenticated", "a valid bearer token is required");
      await authorizeUser(dependencies, access, session.user, context);
    }
    context.set("session", session);
    await next();
  };
}
