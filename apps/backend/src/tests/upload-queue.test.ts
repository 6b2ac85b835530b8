import { EventEmitter, once } from "node:events";
import { createMemoryDataStore } from "@decivino/dev-server/memory-store/memory-data-store";
import { expect, it } from "vitest";
import { defineRoute } from "../routes/define-route";
import { createTestBackend } from "./support/test-backend";

it("handles one upload per user at a time, so that another user's does not wait", async () => {
  const { app, dependencies, createMembers } = createTestBackend(createMemoryDataStore());
  const barrier = new EventEmitter();
  const release = once(barrier, "release");
  const handledBodies: string[] = [];
  defineRoute(
    { method: "put", path: "/upload", summary: "", access: "member", maxUploadBytes: 10 },
    async (_, { context }) => {
      handledBodies.push(await context.req.text());
      await release;
    },
  )(app, dependencies);
  const [anna, boris] = await createMembers(2);
  const sendUpload = async ({ sendRequest }: typeof anna, body: string) =>
    (await sendRequest("/upload", { method: "PUT", body })).status;

  const uploads = Array.from({ length: 4 }, () => sendUpload(anna, "anna"));
  expect(await Promise.race(uploads)).toBe(429);
  uploads.push(sendUpload(boris, "boris"));
  await expect.poll(() => handledBodies.toSorted(), { timeout: 30_000 }).toEqual(["anna", "boris"]);

  barrier.emit("release");
  expect((await Promise.all(uploads)).sort()).toEqual([204, 204, 204, 204, 429]);
});
