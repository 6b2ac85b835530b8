import { PRAGUE } from "@decivino/backend/tests/support/record-factories";
import { repeatRequest } from "@decivino/backend/tests/support/results";
import { LIMITS } from "@decivino/validators";
import { expect } from "vitest";
import { it } from "./support/fixtures";

it("lets 300 guests behind one address sign in, browse and rate at once", async ({
  deployment: { mailServer },
  data,
  backend,
}) => {
  const venue = await data.createVenue();
  const wine = await data.createWine(venue.id);
  // Without the app's timeout, the outcome does not depend on the speed of the machine.
  async function sendRequest(method: string, path: string, body?: object, token = "") {
    const response = await fetch(backend.getUrl() + path, {
      method,
      headers: { "Content-Type": "application/json", Authorization: `Bearer ${token}` },
      body: JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}`);
    return response.status === 204 ? undefined : response.json();
  }

  const outcomes = await repeatRequest(300, async (index) => {
    const email = `guest${index}@example.com`;
    await Promise.all([
      sendRequest("GET", `/venues?lat=${PRAGUE.lat}&lng=${PRAGUE.lng}`),
      sendRequest("GET", `/venues/${venue.id}`),
      sendRequest("POST", "/auth/request", { email }),
    ]);
    await expect.poll(mailServer.listRecipients).toContain(email);
    const code = mailServer.getSignInCode(email);
    const { token } = await sendRequest("POST", "/auth/verify", { email, code });
    await sendRequest("PUT", `/wines/${wine.id}/rating`, { stars: 4 }, token);
  });

  expect(outcomes).toEqual({ ok: 300 });
  expect((await backend.createClient().wines.getWine(wine.id)).ratingCount).toBe(300);
});

it("answers another address ahead of 100 requests for a long menu, and skips those abandoned", async ({
  data,
  backend,
}) => {
  const { id } = await data.createVenue();
  await data.createWines(id, Array(LIMITS.winesPerVenue).fill({}));
  const listStatuses = () => backend.listLogEntries("request").map(({ status }) => status);
  const abortController = new AbortController();
  let answeredCount = 0;
  const menuRequests = Array.from({ length: 100 }, () =>
    fetch(`${backend.getUrl()}/venue/${id}/menu`, {
      headers: { "X-Forwarded-For": "203.0.113.1" },
      signal: abortController.signal,
    }).then(
      () => answeredCount++,
      () => undefined,
    ),
  );
  await Promise.race(menuRequests);

  await backend.createClient().venues.listNearby(PRAGUE);
  expect(answeredCount).toBeLessThan(50);

  abortController.abort();
  await expect.poll(listStatuses).toContain(400);
});
