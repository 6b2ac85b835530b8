import type { BackendError } from "@decivino/common";
import type { Page } from "@decivino/validators";

/** Resolves with "ok" or the request's error code. */
export function getOutcome(request: Promise<unknown>) {
  return request.then(
    () => "ok",
    (error: BackendError) => error.code ?? error.message,
  );
}

export async function countOutcomes(requests: Promise<unknown>[]) {
  const counts: Record<string, number> = {};
  for (const outcome of await Promise.all(requests.map(getOutcome))) {
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

export function repeatRequest(count: number, sendRequest: (index: number) => Promise<unknown>) {
  return countOutcomes(Array.from({ length: count }, (_, index) => sendRequest(index)));
}

export function listInvalidFields(request: Promise<unknown>) {
  return request.then(
    () => [],
    (error: BackendError) => Object.keys(error.fields),
  );
}

export async function collectPages<Item>(fetchPage: (cursor?: string) => Promise<Page<Item>>) {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage(cursor);
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}

export function listNames(items: { name: string }[]) {
  return items.map(({ name }) => name);
}

export function listIds(items: { id: string }[]) {
  return items.map(({ id }) => id);
}
