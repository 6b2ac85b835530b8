import { hash } from "node:crypto";
import { describe, expect } from "vitest";
import { STORES } from "./support/fixtures";
import { getOutcome } from "./support/results";

describe.each(STORES)("session revocation on $storeName", ({ it }) => {
  it("ends one session and its push token with a digest that cannot authenticate", async ({
    backend,
  }) => {
    const phone = await backend.createMember();
    const tablet = await backend.createMember({ email: phone.email });
    await phone.account.registerPushToken({ token: "phone", platform: "ios" });
    await tablet.account.registerPushToken({ token: "tablet", platform: "android" });
    const tokenDigest = hash("sha256", phone.token);
    const digestClient = backend.createClient({ Authorization: `Bearer ${tokenDigest}` });
    expect(await getOutcome(digestClient.account.getUser())).toBe("unauthenticated");

    await backend.guest.auth.revokeSession({ tokenDigest });
    await backend.guest.auth.revokeSession({ tokenDigest });

    expect(await getOutcome(phone.account.getUser())).toBe("unauthenticated");
    expect((await tablet.account.exportData()).pushTokens).toMatchObject([{ token: "tablet" }]);
  });
});
