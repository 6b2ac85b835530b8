import { randomInt, timingSafeEqual } from "node:crypto";
import { MILLISECONDS_PER_MINUTE } from "@decivino/common";
import {
  SIGN_IN_CODE_LENGTH,
  type Language,
  type RequestCodeInput,
  type Session,
  type VerifyCodeInput,
} from "@decivino/validators";
import type { Repositories } from "../data-store/data-store";
import type { BackendConfig, BackendDependencies } from "../dependencies";
import { RequestError } from "../errors";
import { renderSignInMail } from "../mail/messages";
import { computeKeyedHash } from "./keyed-hash";
import { consumeRateLimits, refundRateLimits } from "./rate-limits";
import { createSession } from "./sessions.controller";

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPTS_PER_CODE = 5;

export type RequestClient = {
  address: string;
  /** Lets the address's other requests run while this one waits for another service. */
  releaseSlot: () => void;
};

function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, "0");
}

function hashCode(config: BackendConfig, { email, code }: VerifyCodeInput): string {
  return computeKeyedHash(config, `${email} ${code}`);
}

export async function requestSignInCode(
  { dataStore, clock, config, logger, mailSender }: BackendDependencies,
  { email, language: requestedLanguage }: RequestCodeInput,
  client: RequestClient,
): Promise<void> {
  const emailLimits = {
    codeRequestsPerEmailAndAddress: `${email} ${client.address}`,
    codeRequestsPerEmail: email,
  };
  const limits = { ...emailLimits, codeRequestsPerAddress: client.address };
  await dataStore.runTransaction((transaction) => consumeRateLimits(transaction, config, limits));

  /** Retrying during an outage must not lock anyone out once mail works again. */
  async function handleMailFailure(cause: unknown): Promise<never> {
    const isUndeliverable = cause instanceof RequestError;
    // A refusal still counts for the client address, which bounds a search for mailboxes.
    await refundRateLimits(dataStore, config, isUndeliverable ? emailLimits : limits);
    if (isUndeliverable) throw cause;
    throw new RequestError("mail_unavailable", "the sign-in e-mail could not be sent", { cause });
  }
  const handleLateFailure = (cause: unknown): Promise<void> =>
    handleMailFailure(cause).catch((error: unknown) =>
      logger[error === cause ? "warn" : "error"]({ error }, "delivery failed after the response"),
    );

  const language =
    requestedLanguage ?? (await dataStore.users.findByEmail(email))?.language ?? "en";
  const code = generateCode();
  const mail = await renderSignInMail({ email, language }, code, CODE_LIFETIME_MINUTES, config);
  client.releaseSlot();
  await mailSender.send(mail, handleLateFailure).catch(handleMailFailure);

  // Stored after sending, so that a failed request leaves the previous code valid.
  const expiryTime = clock.now().getTime() + CODE_LIFETIME_MINUTES * MILLISECONDS_PER_MINUTE;
  await dataStore.signInCodes.saveCode({
    emailHash: computeKeyedHash(config, email),
    codeHash: hashCode(config, { email, code }),
    language,
    failedAttemptCount: 0,
    expiresAt: new Date(expiryTime).toISOString(),
  });
}

/** Consumes a valid code and runs `operation` in the same transaction. */
export async function redeemSignInCode<Result>(
  { dataStore, clock, config }: BackendDependencies,
  { email, code }: VerifyCodeInput,
  clientAddress: string,
  operation: (transaction: Repositories, language: Language) => Promise<Result>,
): Promise<Result> {
  const emailHash = computeKeyedHash(config, email);
  const codeHash = hashCode(config, { email, code });
  const invalidCodeError = new RequestError("invalid_code", "code is wrong or has been used");
  const failureLimits = {
    failedVerificationsPerEmailAndAddress: `${email} ${clientAddress}`,
    failedVerificationsPerEmail: email,
  };

  // A refusal is returned rather than thrown, so that the transaction commits the failed attempt.
  const outcome = await dataStore.runTransaction(async (transaction) => {
    const storedCode = await transaction.signInCodes.lockCode(emailHash);
    if (!storedCode) return invalidCodeError;

    const now = clock.now();
    const { expiresAt, failedAttemptCount, language } = storedCode;
    if (expiresAt <= now.toISOString() || failedAttemptCount >= MAX_ATTEMPTS_PER_CODE) {
      return new RequestError("code_expired", "code has expired or has no attempts left");
    }
    // Only a guess that could succeed counts, so that no other guess can lock an account.
    await consumeRateLimits(transaction, config, failureLimits);
    if (!timingSafeEqual(Buffer.from(storedCode.codeHash), Buffer.from(codeHash))) {
      await transaction.signInCodes.saveCode({
        ...storedCode,
        failedAttemptCount: failedAttemptCount + 1,
      });
      return invalidCodeError;
    }

    await transaction.signInCodes.deleteCode(emailHash);
    await refundRateLimits(transaction, config, failureLimits);
    return operation(transaction, language);
  });
  if (outcome instanceof RequestError) throw outcome;
  return outcome;
}

export function verifySignInCode(
  dependencies: BackendDependencies,
  input: VerifyCodeInput,
  clientAddress: string,
): Promise<Session> {
  return redeemSignInCode(dependencies, input, clientAddress, (transaction, language) =>
    createSession(transaction, { email: input.email, language }, dependencies.clock.now()),
  );
}
