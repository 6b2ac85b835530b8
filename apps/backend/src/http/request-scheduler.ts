import { setImmediate, setTimeout } from "node:timers/promises";
import pLimit, { type LimitFunction } from "p-limit";
import { RequestError } from "../errors";
import { waitUntilSettled } from "../promise-timeout";

/** Less than half of the database pool. */
const MAX_SLOTS_PER_ADDRESS = 4;
/** Over ten for each of 300 guests on one network. */
const MAX_QUEUED_REQUESTS_PER_ADDRESS = 4000;
const RETRY_AFTER_SECONDS = 10;
/** A request that runs longer is probably waiting, and no longer delays its address's next one. */
const TIME_SLICE_MS = 100;
/** With the database's 5 s connection timeout, this stays below the app's 10 s request timeout. */
const STALL_TIMEOUT_MS = 3500;
/** An address has the process to itself once no other has sent a request for this long. */
const CONTENTION_WINDOW_MS = 10_000;
const SLOW_REQUEST_MS = 20;
/** The event loop accepts one connection per iteration, so it idles after a slow request. */
const IDLE_TIME_RATIO = 0.1;

export type ReleaseSlot = () => void;

type AddressQueue = {
  address: string;
  /** Created when a request has to wait, which most never do. */
  runExclusively?: LimitFunction;
  /** Each resolves when its slot is released. */
  slots: Set<Promise<void>>;
  /** Kept until the event loop iteration in which it is released ends. */
  lastSlot?: Promise<void>;
  lastGrantTime: number;
  wasLastRequestFast: boolean;
  /** Queued and running requests. */
  requestCount: number;
};

/**
 * Returns the function that resolves when a request from `address` may run. Each address has its
 * own queue, which starts one request at a time and then yields to the requests of other addresses,
 * so many connections cost other clients no more than one. Only the fast requests of an address
 * that has the process to itself start together.
 */
export function createRequestScheduler(): (address: string) => Promise<ReleaseSlot> {
  const queuesByAddress = new Map<string, AddressQueue>();
  const allSlots = new Set<Promise<void>>();
  let lastAddress: string | undefined;
  let lastContentionTime = -Infinity;

  async function waitForFreeSlot({ slots, lastGrantTime }: AddressQueue): Promise<void> {
    const timeoutMs = lastGrantTime + STALL_TIMEOUT_MS - performance.now();
    if (timeoutMs > 0 && (await waitUntilSettled(Promise.race(slots), timeoutMs))) return;
    const message = `no request from this address has finished in ${STALL_TIMEOUT_MS} ms`;
    throw new RequestError("service_unavailable", message);
  }

  async function yieldToOtherAddresses(queue: AddressQueue, slot: Promise<void>): Promise<void> {
    const isContended = queue.lastGrantTime - lastContentionTime < CONTENTION_WINDOW_MS;
    // The event loop must read new requests, also after a handler that does no I/O.
    if (queue.wasLastRequestFast && !isContended) return setImmediate();

    const remainingMs = queue.lastGrantTime + TIME_SLICE_MS - performance.now();
    if (remainingMs > 0) await waitUntilSettled(slot, remainingMs);
    else if (queue.slots.has(slot)) return;
    const durationMs = performance.now() - queue.lastGrantTime;
    await setImmediate();
    const idlePeriod = durationMs > SLOW_REQUEST_MS && setTimeout(durationMs * IDLE_TIME_RATIO);
    await waitUntilSettled(Promise.all([idlePeriod, ...allSlots]), durationMs);
  }

  function removeRequest(queue: AddressQueue): void {
    if (--queue.requestCount === 0) queuesByAddress.delete(queue.address);
  }

  function grantSlot(queue: AddressQueue, startRequest: (releaseSlot: ReleaseSlot) => void): void {
    const grantTime = performance.now();
    const slot = new Promise<void>(startRequest);
    for (const slots of [queue.slots, allSlots]) slots.add(slot);
    queue.lastSlot = slot;
    queue.lastGrantTime = grantTime;
    void slot.then(async () => {
      queue.wasLastRequestFast = performance.now() - grantTime <= SLOW_REQUEST_MS;
      for (const slots of [queue.slots, allSlots]) slots.delete(slot);
      await setImmediate();
      if (queue.lastSlot === slot) queue.lastSlot = undefined;
      removeRequest(queue);
    });
  }

  return (address) =>
    new Promise((resolve, reject) => {
      if (address !== (lastAddress ?? address)) lastContentionTime = performance.now();
      lastAddress = address;

      const queue: AddressQueue = queuesByAddress.get(address) ?? {
        address,
        slots: new Set(),
        lastGrantTime: 0,
        wasLastRequestFast: false,
        requestCount: 0,
      };
      if (queue.requestCount >= MAX_QUEUED_REQUESTS_PER_ADDRESS) {
        const message = `${queue.requestCount} requests from this address are already queued`;
        throw new RequestError("rate_limited", message, { retryAfterSeconds: RETRY_AFTER_SECONDS });
      }
      queuesByAddress.set(address, queue);
      if (++queue.requestCount === 1) return grantSlot(queue, resolve);

      queue.runExclusively ??= pLimit(1);
      queue
        .runExclusively(async () => {
          if (queue.lastSlot) await yieldToOtherAddresses(queue, queue.lastSlot);
          if (queue.slots.size >= MAX_SLOTS_PER_ADDRESS) await waitForFreeSlot(queue);
          grantSlot(queue, resolve);
        })
        .catch((error: Error) => {
          removeRequest(queue);
          reject(error);
        });
    });
}
