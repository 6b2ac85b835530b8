import {
  requestCodeSchema,
  revokeSessionSchema,
  sessionSchema,
  verifyCodeSchema,
} from "@decivino/validators";
import type { Resource } from "../endpoint";

export const authResource = {
  requestCode: {
    method: "post",
    path: "/auth/request",
    summary: "Send a sign-in code by e-mail",
    access: "public",
    body: requestCodeSchema,
  },
  verifyCode: {
    method: "post",
    path: "/auth/verify",
    summary: "Exchange a sign-in code for a session",
    access: "public",
    body: verifyCodeSchema,
    response: sessionSchema,
  },
  signOut: {
    method: "post",
    path: "/auth/sign-out",
    summary: "Revoke the session",
    access: "member",
  },
  revokeSession: {
    method: "post",
    path: "/auth/revoke",
    summary: "Revoke a session and its push token, given the hash of its token",
    access: "public",
    body: revokeSessionSchema,
  },
} as const satisfies Resource;
