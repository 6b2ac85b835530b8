import { createBackendClient, createHttpTransport } from "@decivino/common";
import { beforeAll, expect, it, onTestFinished } from "vitest";
import { getCachedGazetteerIndex } from "../cached-gazetteer";
import { createDevClient } from "../dev-client";
import { startDevServer, type DevServerOptions } from "../dev-server";
import { createMemoryDataStore } from "../memory-store/memory-data-store";

const EMAIL = "visitor@decivino.test";

async function startServer(options?: DevServerOptions) {
  const server = await startDevServer(createMemoryDataStore(), options);
  onTestFinished(server.close);
  return { url: server.url, devClient: createDevClient(server.url) };
}

beforeAll(() => void getCachedGazetteerIndex());

it("creates a session that the backend accepts", async () => {
  const { url, devClient } = await startServer();
  const { token } = await devClient.createSession(EMAIL);
  const client = createBackendClient(
    createHttpTransport({ baseUrl: url, fetch, getToken: () => token }),
  );

  expect(await client.account.getUser()).toMatchObject({ email: EMAIL, role: "member" });
});

it("has no development routes when a host is given", async () => {
  const { devClient } = await startServer({ host: "127.0.0.1" });

  await expect(devClient.createSession(EMAIL)).rejects.toMatchObject({ status: 404 });
  await expect(devClient.getMessages()).rejects.toMatchObject({ status: 404 });
});

it("points the app link of a public page at the browser preview", async () => {
  const { url } = await startServer({ previewUrl: "http://localhost:8081" });
  const html = await (await fetch(url, { headers: { Accept: "text/html" } })).text();

  expect(html).toContain('href="http://localhost:8081/"');
  expect(html).not.toContain('href="decivino:');
  expect(html).toMatch(/<\/html>$/);
});

it.each([
  ["http://localhost:8081", "http://localhost:8081"],
  ["http://localhost.decivino.test:8081", null],
])("answers origin %s with Access-Control-Allow-Origin %s", async (origin, expectedHeader) => {
  const { url } = await startServer();
  const response = await fetch(`${url}/dev/messages`, { headers: { Origin: origin } });

  expect(response.headers.get("Access-Control-Allow-Origin")).toBe(expectedHeader);
});

it("lists map places in the requested language, most populous first", async () => {
  const { devClient } = await startServer();
  const places = await devClient.listMapPlaces({
    south: 50,
    west: 14.3,
    north: 50.2,
    east: 14.6,
    language: "pl",
  });

  expect(places[0]).toMatchObject({ name: "Praga", isDistrict: false });
  expect(places).toContainEqual(expect.objectContaining({ name: "Žižkov", isDistrict: true }));
});
