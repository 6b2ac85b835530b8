import { once } from "node:events";
import { request as createRequest, type RequestOptions } from "node:http";
import { getOutcome } from "@decivino/backend/tests/support/results";
import { LIMITS } from "@decivino/validators";
import { expect } from "vitest";
import { it } from "./support/fixtures";
import { createImage } from "./support/uploads";

/** Resolves once the backend has the headers, with a request whose body is never completed. */
async function startIncompleteRequest(url: string, { method, headers }: RequestOptions) {
  const request = createRequest(url, { method, headers: { ...headers, Expect: "100-continue" } });
  await once(request, "continue");
  request.on("error", () => undefined).write("{");
  return request;
}

it("caps each user's uploads, lets no other request wait for them, and ends stalled ones", async ({
  data,
  backend,
}) => {
  const { id } = await data.createVenue();
  const [user, ...stalledUsers] = await Promise.all(
    Array.from({ length: 3 }, () => data.createUser({ isAdmin: true })),
  );
  const photo = await createImage(8, 8).png().toBuffer();
  const uploadPhoto = ({ token }: typeof user) =>
    getOutcome(backend.createClient(token).operator.uploadPhoto(id, photo));
  const startRequests = (method: string, path: string, { token }: typeof user) =>
    Promise.all(
      [{}, {}, { "Content-Length": 1000 }, { "Content-Length": 1000 }].map((headers) =>
        startIncompleteRequest(`${backend.getUrl()}/operator/venues/${id}${path}`, {
          method,
          headers: { ...headers, Authorization: `Bearer ${token}` },
        }),
      ),
    );
  const countResponses = (expectedStatus: number) =>
    backend.listLogEntries("request").filter(({ status }) => status === expectedStatus).length;
  const countEndedRequests = () => countResponses(400);

  const uploadsByUser = [];
  for (const stalledUser of stalledUsers) {
    await startRequests("PATCH", "", stalledUser);
    uploadsByUser.push(await startRequests("PUT", "/photo", stalledUser));
  }
  await expect.poll(() => countResponses(429)).toBe(2);
  expect([await uploadPhoto(user), countEndedRequests()]).toEqual(["ok", 0]);

  for (const upload of uploadsByUser[0]) upload.destroy();
  await expect.poll(countEndedRequests).toBeGreaterThanOrEqual(3);
  expect(await uploadPhoto(stalledUsers[0])).toBe("ok");

  // Well before the 60 s within which any request must arrive.
  await expect.poll(countEndedRequests, { timeout: 30_000 }).toBe(6);
  expect(await uploadPhoto(stalledUsers[1])).toBe("ok");
});

it("answers 413 to an upload of undeclared length as soon as it exceeds the limit", async ({
  data,
  backend,
}) => {
  const { id } = await data.createVenue();
  const { token } = await data.createUser({ isAdmin: true });
  const request = await startIncompleteRequest(`${backend.getUrl()}/operator/venues/${id}/photo`, {
    method: "PUT",
    headers: { Authorization: `Bearer ${token}` },
  });

  request.write(Buffer.alloc(LIMITS.photoBytes));

  expect(await once(request, "response")).toMatchObject([{ statusCode: 413 }]);
});
