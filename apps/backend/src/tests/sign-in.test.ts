import { MILLISECONDS_PER_DAY, MILLISECONDS_PER_MINUTE } from "@decivino/common";
import { describe, expect } from "vitest";
import { it, STORES } from "./support/fixtures";
import { getOutcome, repeatRequest } from "./support/results";
import type { TestBackend } from "./support/test-backend";

const email = "anna@example.com";

async function requestCode({ guest, mailSender }: TestBackend) {
  await guest.auth.requestCode({ email, language: "cs" });
  const code = mailSender.findLatestSignInCode(email)!;
  return { code, wrongCode: code === "000000" ? "000001" : "000000" };
}

describe.each(STORES)("sign-in on $storeName", ({ it }) => {
  it("creates a member on first use and finds them again however the address is typed", async ({
    backend,
  }) => {
    const { auth } = backend.guest;
    const firstSession = await auth.verifyCode({ email, code: (await requestCode(backend)).code });
    const spacedCode = (await requestCode(backend)).code.replace(/^\d{3}/, "$& ");
    const { token } = await auth.verifyCode({ email: " Anna@Example.com ", code: spacedCode });

    const user = await backend.createClient({ Authorization: `Bearer ${token}` }).account.getUser();

    expect(user).toEqual(firstSession.user);
    expect(user).toMatchObject({ email, role: "member", displayName: null, language: "cs" });
    expect(Buffer.from(token, "base64url")).toHaveLength(32);
  });

  it("accepts a code once, even when it is submitted concurrently", async ({ backend }) => {
    const { code } = await requestCode(backend);

    expect(await repeatRequest(4, () => backend.guest.auth.verifyCode({ email, code }))).toEqual({
      ok: 1,
      invalid_code: 3,
    });
  });

  it.for([
    [9, "ok"],
    [10, "code_expired"],
  ] as const)(
    "answers a code that is %i minutes old with %s",
    async ([ageMinutes, expectedOutcome], { backend }) => {
      const { code } = await requestCode(backend);
      backend.clock.advanceTime(ageMinutes * MILLISECONDS_PER_MINUTE);

      expect(await getOutcome(backend.guest.auth.verifyCode({ email, code }))).toBe(
        expectedOutcome,
      );
    },
  );

  it("checks five attempts per code, then accepts only a new code", async ({ backend }) => {
    const verifyCode = (code: string) => backend.guest.auth.verifyCode({ email, code });
    const { code, wrongCode } = await requestCode(backend);

    expect(await repeatRequest(7, () => verifyCode(wrongCode))).toEqual({
      invalid_code: 5,
      code_expired: 2,
    });
    expect(await getOutcome(verifyCode(code))).toBe("code_expired");

    const { code: newCode } = await requestCode(backend);
    expect(await getOutcome(verifyCode(code))).toBe("invalid_code");
    expect(await getOutcome(verifyCode(newCode))).toBe("ok");
  });

  it("expires a session after 90 days without use", async ({ backend }) => {
    const { account } = await backend.createMember();
    const outcomes = [];
    for (const idleDays of [89, 89, 90]) {
      backend.clock.advanceTime(idleDays * MILLISECONDS_PER_DAY);
      outcomes.push(await getOutcome(account.getUser()));
    }

    expect(outcomes).toEqual(["ok", "ok", "unauthenticated"]);
  });

  it("revokes only the session that signs out, with its push token", async ({ backend }) => {
    const phone = await backend.createMember({ email });
    const tablet = await backend.createMember({ email });
    await phone.account.registerPushToken({ token: "phone", platform: "ios" });
    await tablet.account.registerPushToken({ token: "tablet", platform: "android" });

    await phone.auth.signOut();

    expect(await getOutcome(phone.account.getUser())).toBe("unauthenticated");
    expect((await tablet.account.exportData()).pushTokens).toEqual([
      { token: "tablet", platform: "android", language: "en" },
    ]);
  });

  it("keeps one push token per session and gives it to the last session that registered it", async ({
    backend,
  }) => {
    const [previousOwner, newOwner] = await backend.createMembers(2);
    const pushToken = { token: "shared-phone", platform: "ios", language: "pl" } as const;
    await previousOwner.account.registerPushToken(pushToken);
    await newOwner.account.registerPushToken({ token: "rotated", platform: "ios" });
    await newOwner.account.registerPushToken(pushToken);

    expect((await previousOwner.account.exportData()).pushTokens).toEqual([]);
    expect((await newOwner.account.exportData()).pushTokens).toEqual([pushToken]);
  });
});

it("stores and logs no code or token, and no e-mail or IP address before verification", async ({
  backend,
  database,
}) => {
  const client = backend.createClient({ "X-Forwarded-For": "203.0.113.9" });
  await client.auth.requestCode({ email });
  const code = backend.mailSender.findLatestSignInCode(email)!;
  const codePattern = new RegExp(`(?<![\\w.])${code}(?!\\w)`);

  const contents = await database.dumpRows();
  expect(contents).not.toMatch(codePattern);
  expect(contents).not.toMatch(/anna@|203\.0\.113\.9/);

  const { token } = await client.auth.verifyCode({ email, code });
  expect(await database.dumpRows()).not.toContain(token);
  expect(backend.logLines).toHaveLength(2);
  for (const secret of [codePattern, token, email])
    expect(backend.logLines.join()).not.toMatch(secret);
});
