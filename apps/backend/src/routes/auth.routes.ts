import { API } from "@decivino/common";
import { revokeSession } from "../controllers/sessions.controller";
import { requestSignInCode, verifySignInCode } from "../controllers/sign-in.controller";
import { defineRoute } from "./define-route";

export const authRoutes = [
  defineRoute(API.auth.requestCode, (dependencies, { context, body }) =>
    requestSignInCode(dependencies, body, context.var.client),
  ),
  defineRoute(API.auth.verifyCode, (dependencies, { context, body }) =>
    verifySignInCode(dependencies, body, context.var.client.address),
  ),
  defineRoute(API.auth.revokeSession, (dependencies, { body }) =>
    revokeSession(dependencies, Buffer.from(body.tokenDigest, "hex").toString("base64url")),
  ),
  defineRoute(API.auth.signOut, (dependencies, { session }) =>
    revokeSession(dependencies, session.tokenHash),
  ),
];
