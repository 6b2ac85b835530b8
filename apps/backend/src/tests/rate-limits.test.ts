import { createMemoryDataStore } from "@decivino/dev-server/memory-store/memory-data-store";
import { expect, onTestFinished, vi } from "vitest";
import { it } from "./support/fixtures";
import { getOutcome, repeatRequest } from "./support/results";
import { createTestBackend, type TestBackend } from "./support/test-backend";

const EMAIL = "anna@example.com";
const ADDRESS = "203.0.113.1";

function requestCode(backend: TestBackend, address: string, email = EMAIL) {
  return backend.createClient({ "X-Forwarded-For": address }).auth.requestCode({ email });
}

function verifyCode(
  backend: TestBackend,
  address: string,
  code = backend.mailSender.findLatestSignInCode(EMAIL) ?? "000000",
) {
  return backend
    .createClient({ "X-Forwarded-For": address })
    .auth.verifyCode({ email: EMAIL, code });
}

it("allows 5 codes an hour per e-mail and address, without locking out another address", async ({
  backend,
}) => {
  expect(await repeatRequest(25, () => requestCode(backend, ADDRESS))).toEqual({
    ok: 5,
    rate_limited: 20,
  });
  expect(await getOutcome(requestCode(backend, "203.0.113.2"))).toBe("ok");
  expect(backend.mailSender.messages).toHaveLength(6);
});

it("shares a limit between app instances and lifts it after Retry-After", async ({ backend }) => {
  await repeatRequest(5, () => requestCode(createTestBackend(backend.dataStore), ADDRESS));

  const { status, retryAfterSeconds } = await requestCode(backend, ADDRESS).catch((error) => error);
  expect(status).toBe(429);
  expect(retryAfterSeconds).toBeCloseTo(3600, -2);

  onTestFinished(() => void vi.useRealTimers());
  vi.setSystemTime(Date.now() + retryAfterSeconds * 1000);
  expect(await getOutcome(requestCode(backend, ADDRESS))).toBe("ok");
});

it("allows 20 codes an hour per e-mail", async ({ backend }) => {
  expect(await repeatRequest(22, (index) => requestCode(backend, `203.0.113.${index}`))).toEqual({
    ok: 20,
    rate_limited: 2,
  });
});

it("allows 1,000 codes an hour per address, and does not count those of a mail outage", async () => {
  const backend = createTestBackend(createMemoryDataStore());
  const requestCodes = (count: number) =>
    repeatRequest(count, (index) => requestCode(backend, ADDRESS, `guest${index}@example.com`));
  const sendSpy = vi.spyOn(backend.mailSender, "send").mockRejectedValue(new Error("SMTP is down"));
  expect(await requestCodes(10)).toEqual({ mail_unavailable: 10 });
  sendSpy.mockRestore();

  expect(await requestCodes(1002)).toEqual({ ok: 1000, rate_limited: 2 });
});

it.for([
  ["an IPv6 /64", (index: number) => `2001:db8:0:1:${index}::1`],
  ["an IPv6 /64 with a port", (index: number) => `[2001:db8:0:1:${index}::1]:443`],
  ["entries before the trusted proxy's", (index: number) => `198.51.100.${index}, ${ADDRESS}`],
  ["an address with varying ports", (index: number) => `${ADDRESS}:${50_000 + index}`],
] as const)("counts %s as one client", async ([, formatHeader], { backend }) => {
  expect(await repeatRequest(6, (index) => requestCode(backend, formatHeader(index)))).toEqual({
    ok: 5,
    rate_limited: 1,
  });
  expect(await getOutcome(requestCode(backend, "2001:db8:0:2::1"))).toBe("ok");
});

async function exhaustCode(backend: TestBackend, address: string) {
  await requestCode(backend, address);
  const code = backend.mailSender.findLatestSignInCode(EMAIL) === "000000" ? "000001" : "000000";
  expect(await repeatRequest(8, () => verifyCode(backend, address, code))).toEqual({
    invalid_code: 5,
    code_expired: 3,
  });
}

it("allows 10 wrong guesses a day per e-mail and address, without locking out another address", async ({
  backend,
}) => {
  await exhaustCode(backend, ADDRESS);
  await exhaustCode(backend, ADDRESS);

  await requestCode(backend, ADDRESS);
  expect(await getOutcome(verifyCode(backend, ADDRESS))).toBe("rate_limited");
  expect(await getOutcome(verifyCode(backend, "203.0.113.2"))).toBe("ok");
});

it("allows 50 wrong guesses a day per e-mail", async ({ backend }) => {
  for (let index = 10; index < 20; index++) await exhaustCode(backend, `203.0.113.${index}`);

  await requestCode(backend, ADDRESS);
  expect(await getOutcome(verifyCode(backend, ADDRESS))).toBe("rate_limited");
});

it("does not count guesses while no code is pending", async ({ backend }) => {
  expect(await repeatRequest(55, () => verifyCode(backend, ADDRESS))).toEqual({ invalid_code: 55 });

  await requestCode(backend, ADDRESS);
  expect(await getOutcome(verifyCode(backend, ADDRESS))).toBe("ok");
});

it("keeps the previous code and the request allowance while mail is unavailable", async ({
  backend,
}) => {
  await requestCode(backend, ADDRESS);
  const sendSpy = vi.spyOn(backend.mailSender, "send").mockRejectedValue(new Error("SMTP is down"));
  expect(await repeatRequest(4, () => requestCode(backend, ADDRESS))).toEqual({
    mail_unavailable: 4,
  });
  sendSpy.mockRestore();

  expect(await getOutcome(verifyCode(backend, ADDRESS))).toBe("ok");
  expect(await repeatRequest(5, () => requestCode(backend, ADDRESS))).toEqual({
    ok: 4,
    rate_limited: 1,
  });
});

it("allows 300 writes a minute per user and does not limit reads", async ({ backend }) => {
  const [member, otherMember] = await backend.createMembers(2);

  expect(await repeatRequest(301, () => member.blocks.unblockUser(otherMember.userId))).toEqual({
    ok: 300,
    rate_limited: 1,
  });
  expect(await getOutcome(member.blocks.listUsers())).toBe("ok");
  expect(await getOutcome(otherMember.blocks.unblockUser(member.userId))).toBe("ok");
});
