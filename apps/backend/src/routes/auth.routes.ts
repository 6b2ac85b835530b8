import { API } from "@decivino/common";
import { revokeSessionByDigest } from "../controllers/session-revocation";
import { revokeSession } from "../controllers/sessions.controller";
import { requestSignInCode, verifySignInCode } from "../controllers/sign-in.controller";
import { getClientAddress } from "../http/client-address";
import { defineRoute } from "./define-route";

export const authRoutes = [
  defineRoute(API.auth.requestCode, (dependencies, { context, body }) =>
    requestSignInCode(dependencies, body, getClientAddress(context, dependencies.config)),
  ),
  defineRoute(API.auth.verifyCode, (dependencies, { context, body }) =>
    verifySignInCode(dependencies, body, getClientAddress(context, dependencies.config)),
  ),
  defineRoute(API.auth.revokeSession, (dependencies, { body }) =>
    revokeSessionByDigest(dependencies, body.tokenDigest),
  ),
  defineRoute(API.auth.signOut, (dependencies, { session }) =>
    revokeSession(dependencies, session),
  ),
];
