import { requestCodeSchema, sessionSchema, verifyCodeSchema } from "@decivino/validators";
import { revokeSession } from "../controllers/sessions.controller";
import { requestSignInCode, verifySignInCode } from "../controllers/sign-in.controller";
import { getClientAddress } from "../http/client-address";
import { defineRoute } from "./define-route";

export const authRoutes = [
  defineRoute(
    {
      method: "post",
      path: "/auth/request",
      summary: "Send a sign-in code by e-mail",
      access: "public",
      body: requestCodeSchema,
    },
    (dependencies, { context, body }) =>
      requestSignInCode(dependencies, body, getClientAddress(context, dependencies.config)),
  ),
  defineRoute(
    {
      method: "post",
      path: "/auth/verify",
      summary: "Exchange a sign-in code for a session",
      access: "public",
      body: verifyCodeSchema,
      response: sessionSchema,
    },
    (dependencies, { context, body }) =>
      verifySignInCode(dependencies, body, getClientAddress(context, dependencies.config)),
  ),
  defineRoute(
    { method: "post", path: "/auth/sign-out", summary: "Revoke the session", access: "member" },
    (dependencies, { session }) => revokeSession(dependencies, session),
  ),
];
