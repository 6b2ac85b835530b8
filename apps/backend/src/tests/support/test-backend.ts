import { randomUUID } from "node:crypto";
import { createBackendClient, createHttpTransport } from "@decivino/common";
import { loadCachedGazetteer } from "@decivino/dev-server/cached-gazetteer";
import { createRecordingMailSender } from "@decivino/dev-server/fakes/recording-mail-sender";
import { createRecordingPushSender } from "@decivino/dev-server/fakes/recording-push-sender";
import { createApp } from "../../app";
import { createSession } from "../../controllers/sessions.controller";
import type { DataStore } from "../../data-store/data-store";
import type { BackendDependencies } from "../../dependencies";
import { processDueJobs } from "../../jobs/job-worker";
import { createLogger } from "../../logger";
import type { UserRecord } from "../../models/records";
import { JOB_TYPES } from "../../repositories/jobs.repository";
import { createRecordFactories } from "./record-factories";

export type TestBackend = ReturnType<typeof createTestBackend>;

/** Follows the system time, but never returns the same instant twice, so that ordering is deterministic. */
function createTestClock() {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + ++offsetMs),
    advanceTime(durationMs: number) {
      offsetMs += durationMs;
    },
  };
}

/** The real app, called in-process, with recording senders and a recording logger. */
export function createTestBackend(
  dataStore: DataStore,
  overrides: Partial<BackendDependencies> = {},
) {
  const clock = createTestClock();
  const mailSender = createRecordingMailSender();
  const pushSender = createRecordingPushSender();
  const logLines: string[] = [];
  const dependencies: BackendDependencies = {
    dataStore,
    clock,
    mailSender,
    pushSender,
    logger: createLogger("info", { write: (line) => logLines.push(line) }),
    gazetteer: loadCachedGazetteer(),
    config: {
      publicUrl: "https://decivino.example",
      authSecret: "a test secret of at least 32 characters",
      contactEmail: "contact@decivino.example",
      trustedProxyCount: 1,
    },
    ...overrides,
  };
  const app = createApp(dependencies);
  let requestIndex = 0;
  // More addresses than the pool has connections, so that requests race and can exhaust it.
  const getNextAddress = () => `198.51.100.${requestIndex++ % 12}`;

  function createClient(headers: Record<string, string> = {}) {
    const sendRequest = async (path: string, init: RequestInit = {}) =>
      app.request(path, {
        ...init,
        headers: { "X-Forwarded-For": getNextAddress(), ...headers, ...init.headers },
      });
    return {
      ...createBackendClient(createHttpTransport({ baseUrl: "", fetch: sendRequest })),
      sendRequest,
    };
  }

  async function createMember({
    email = `${randomUUID()}@example.com`,
    ...changes
  }: Partial<UserRecord> = {}) {
    const { token, user } = await createSession(dataStore, { email, language: "en" }, clock.now());
    await dataStore.users.updateUser(user.id, changes);
    return { ...createClient({ Authorization: `Bearer ${token}` }), userId: user.id, email, token };
  }

  async function createOperator(venueId: string, changes?: Partial<UserRecord>, role?: "staff") {
    const member = await createMember(changes);
    await dataStore.operators.addLink({
      userId: member.userId,
      venueId,
      role,
      createdAt: clock.now().toISOString(),
    });
    return member;
  }

  return {
    ...createRecordFactories(dependencies),
    app,
    dependencies,
    dataStore,
    clock,
    mailSender,
    pushSender,
    logLines,
    guest: createClient(),
    createClient,
    createMember,
    createOperator,
    runDueJobs: () => Promise.all(JOB_TYPES.map((type) => processDueJobs(dependencies, type))),
    createMembers: (count: number) =>
      Promise.all(Array.from({ length: count }, () => createMember())),
    createAdmin: () => createMember({ isAdmin: true }),
  };
}
