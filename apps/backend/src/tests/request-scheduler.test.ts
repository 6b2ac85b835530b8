import { setImmediate } from "node:timers/promises";
import { beforeEach, expect, it, vi } from "vitest";
import { createRequestScheduler, type ReleaseSlot } from "../http/request-scheduler";

beforeEach(() => {
  vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout", "performance"] });
  return vi.useRealTimers;
});

async function advanceTime(durationMs = 0) {
  vi.advanceTimersByTime(durationMs);
  for (let turnIndex = 0; turnIndex < 10; turnIndex++) await setImmediate();
}

/** A request's name is its address, one letter, followed by its index. */
function createTestScheduler() {
  const acquireSlot = createRequestScheduler();
  const releaseFunctionsByName = new Map<string, ReleaseSlot>();
  const errorCodes: string[] = [];
  return {
    errorCodes,
    listRunningNames: () => [...releaseFunctionsByName.keys()],
    sendRequests(address: string, count: number) {
      for (let index = 0; index < count; index++) {
        acquireSlot(address).then(
          (releaseSlot) => releaseFunctionsByName.set(address + index, releaseSlot),
          ({ code }) => errorCodes.push(code),
        );
      }
      return advanceTime();
    },
    finishRequest(name: string) {
      releaseFunctionsByName.get(name)!();
      releaseFunctionsByName.delete(name);
      return advanceTime();
    },
  };
}

it("runs four requests of a lone address at a time, but only while they are fast", async () => {
  const { sendRequests, finishRequest, listRunningNames } = createTestScheduler();
  await sendRequests("a", 100);
  await finishRequest("a0");
  expect(listRunningNames()).toEqual(["a1", "a2", "a3", "a4"]);

  await advanceTime(50);
  for (const name of listRunningNames()) await finishRequest(name);
  expect(listRunningNames()).toEqual(["a5"]);
});

it("alternates between competing addresses, and yields for no longer than a request took", async () => {
  const { sendRequests, finishRequest, listRunningNames } = createTestScheduler();
  await sendRequests("b", 1);
  await sendRequests("a", 100);
  expect(listRunningNames()).toEqual(["b0", "a0"]);

  await advanceTime(20);
  await finishRequest("a0");
  expect(listRunningNames()).toEqual(["b0"]);
  await advanceTime(20);
  expect(listRunningNames()).toEqual(["b0", "a1"]);

  await advanceTime(20);
  await finishRequest("a1");
  await finishRequest("b0");
  expect(listRunningNames()).toEqual(["a2"]);
});

it("starts requests beside a slow one, and fails the queue when all of them stall", async () => {
  const { sendRequests, finishRequest, listRunningNames, errorCodes } = createTestScheduler();
  await sendRequests("b", 1);
  await finishRequest("b0");
  await sendRequests("a", 6);

  for (let stepIndex = 0; stepIndex < 10; stepIndex++) await advanceTime(100);
  expect([listRunningNames(), errorCodes]).toEqual([["a0", "a1", "a2", "a3"], []]);

  await advanceTime(3500);
  expect(errorCodes).toEqual(["service_unavailable", "service_unavailable"]);
});

it("queues 4,000 requests per address", async () => {
  const { sendRequests, listRunningNames, errorCodes } = createTestScheduler();
  await sendRequests("a", 4001);
  await sendRequests("b", 1);

  expect(errorCodes).toEqual(["rate_limited"]);
  expect(listRunningNames()).toContain("b0");
});
