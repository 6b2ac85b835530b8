import { createHmac } from "node:crypto";
import type { BackendConfig } from "../dependencies";

/** Codes, e-mail addresses and IP addresses are guessable, so a hash without a key would reveal them. */
export function computeKeyedHash(
  { authSecret }: Pick<BackendConfig, "authSecret">,
  value: string,
): string {
  return createHmac("sha256", authSecret).update(value).digest("base64url");
}
