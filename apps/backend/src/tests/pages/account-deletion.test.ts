import { expect, vi } from "vitest";
import { it } from "../support/fixtures";
import { getOutcome } from "../support/results";
import type { TestBackend } from "../support/test-backend";

async function submitForm(backend: TestBackend, fields: Record<string, string>, query = "") {
  const response = await backend.guest.sendRequest(`/account-deletion${query}`, {
    method: "POST",
    body: new URLSearchParams(fields),
  });
  return { status: response.status, headers: response.headers, html: await response.text() };
}

async function requestCode(backend: TestBackend, email: string) {
  await submitForm(backend, { email: ` ${email.toUpperCase()} ` });
  return backend.mailSender.findLatestSignInCode(email)!;
}

it("deletes the account, its sessions and its ratings", async ({ backend, database }) => {
  const { email, userId, wines, account } = await backend.createMember();
  const wine = await backend.createWine((await backend.createVenue()).id);
  await wines.upsertRating(wine.id, { stars: 5 });
  const code = await requestCode(backend, email);

  const { html, headers } = await submitForm(backend, { email, code: code.replace(/.../, "$& ") });

  expect(html).toContain("Your account has been deleted");
  expect(headers.get("Cache-Control")).toBe("no-store");
  expect(await getOutcome(account.getUser())).toBe("unauthenticated");
  expect(await backend.guest.wines.getWine(wine.id)).toMatchObject({ ratingCount: 0 });
  expect(await database.dumpRows()).not.toMatch(new RegExp(`${userId}|${email}`));
  expect((await submitForm(backend, { email, code })).status).toBe(400);
});

it("reveals that an address has no account only after its code, and creates none", async ({
  backend,
  database,
}) => {
  const email = "nobody@example.com";
  const member = await backend.createMember();
  const memberPage = await submitForm(backend, { email: member.email });
  const unknownPage = await submitForm(backend, { email });

  const { html } = await submitForm(backend, {
    email,
    code: backend.mailSender.findLatestSignInCode(email)!,
  });

  expect(unknownPage.html).toBe(memberPage.html.replaceAll(member.email, email));
  expect(html).toContain("There is no account to delete");
  expect(await database.dumpRows()).not.toContain(email);
});

it("refuses the right code after five wrong ones", async ({ backend }) => {
  const { email, account } = await backend.createMember();
  const code = await requestCode(backend, email);
  for (let attempt = 0; attempt < 5; attempt++) {
    await submitForm(backend, { email, code: code === "000000" ? "000001" : "000000" });
  }

  expect((await submitForm(backend, { email, code })).html).toContain("That code has expired.");
  expect(await getOutcome(account.getUser())).toBe("ok");
});

it("shares the limit on code requests with sign-in", async ({ backend }) => {
  const email = "eva@example.com";
  backend.guest = backend.createClient({ "X-Forwarded-For": "203.0.113.1" });
  for (let attempt = 0; attempt < 5; attempt++) await backend.guest.auth.requestCode({ email });

  const { status, headers, html } = await submitForm(backend, { email });

  expect([status, headers.has("Retry-After")]).toEqual([429, true]);
  expect(html).toContain("Too many attempts.");
  expect(backend.mailSender.messages).toHaveLength(5);
});

it("sends the code in the page's language", async ({ backend }) => {
  await submitForm(backend, { email: "eva@example.com" }, "?lang=cs");

  expect(backend.mailSender.messages).toMatchObject([
    { subject: expect.stringContaining("váš kód") },
  ]);
});

it("shows an invalid address again as text", async ({ backend }) => {
  const { status, html } = await submitForm(backend, { email: '"><b>eva' });

  expect(status).toBe(400);
  expect(html).toContain('value="&quot;&gt;&lt;b&gt;eva"');
  expect(html).toContain("Enter the whole e-mail address");
});

it("keeps the address and logs the failure when the e-mail cannot be sent", async ({ backend }) => {
  vi.spyOn(backend.mailSender, "send").mockRejectedValue(new Error("connection refused"));

  const { status, html } = await submitForm(backend, { email: "eva@example.com" });

  expect(status).toBe(503);
  expect(html).toMatch(/value="eva@example.com".*send the e-mail/);
  expect(backend.logLines.join()).toContain("connection refused");
});
