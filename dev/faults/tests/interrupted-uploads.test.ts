import { once } from "node:events";
import { request as createRequest, type RequestOptions } from "node:http";
import { getOutcome } from "@decivino/backend/tests/support/results";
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

it("answers 429 while the upload queue is full, and frees it when the clients disconnect", async ({
  data,
  backend,
}) => {
  const { id } = await data.createVenue();
  const { token } = await data.createUser({ isAdmin: true });
  const photo = await createImage(8, 8).png().toBuffer();
  const uploadPhoto = () => getOutcome(backend.createClient(token).operator.uploadPhoto(id, photo));
  const startUpload = (headers = {}) =>
    startIncompleteRequest(`${backend.getUrl()}/operator/venues/${id}/photo`, {
      method: "PUT",
      headers: { ...headers, Authorization: `Bearer ${token}` },
    });
  const listStatuses = () => backend.listLogEntries("request").map(({ status }) => status);

  const requests = [await startUpload()];
  expect(await uploadPhoto()).toBe("ok");

  while (requests.length < 20) {
    requests.push(await startUpload(requests.length % 2 ? { "Content-Length": 1000 } : {}));
  }
  await expect.poll(listStatuses).toEqual([200, 429]);

  for (const request of requests) request.destroy();
  await expect.poll(listStatuses).toEqual([200, 429, ...Array(19).fill(400)]);
  expect(await uploadPhoto()).toBe("ok");
});
