import { z } from "zod";
import { SIGN_IN_CODE_LENGTH } from "./limits";
import { createOptionalSchema, languageSchema } from "./primitives.validator";
import { emailSchema, userSchema } from "./users.validator";

export const requestCodeSchema = z.object({
  email: emailSchema,
  language: createOptionalSchema(languageSchema),
});
export type RequestCodeInput = z.output<typeof requestCodeSchema>;

export const verifyCodeSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .overwrite((code) => code.replace(/[\s-]/g, ""))
    .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), `must be ${SIGN_IN_CODE_LENGTH} digits`),
});
export type VerifyCodeInput = z.output<typeof verifyCodeSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.output<typeof sessionSchema>;

export const revokeSessionSchema = z.object({
  /** Identifies a session but cannot authenticate, so the app may store it after sign-out. */
  tokenDigest: z.string().regex(/^[\da-f]{64}$/, "must be the token's SHA-256 hash in hexadecimal"),
});
