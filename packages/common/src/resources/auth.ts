import {
  sessionSchema,
  type RequestCodeInput,
  type Session,
  type VerifyCodeInput,
} from "@decivino/validators";
import { noContentSchema, type Transport } from "../transport";

export type AuthResource = {
  requestCode: (input: RequestCodeInput) => Promise<void>;
  verifyCode: (input: VerifyCodeInput) => Promise<Session>;
  signOut: () => Promise<void>;
};

export function createAuthResource(sendRequest: Transport): AuthResource {
  return {
    requestCode: (input) =>
      sendRequest({ method: "POST", path: "/auth/request", json: input, schema: noContentSchema }),
    verifyCode: (input) =>
      sendRequest({ method: "POST", path: "/auth/verify", json: input, schema: sessionSchema }),
    signOut: () => sendRequest({ method: "POST", path: "/auth/sign-out", schema: noContentSchema }),
  };
}
