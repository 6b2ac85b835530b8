import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";
import { afterEach, describe, expect, it, onTestFinished, vi } from "vitest";
import { z } from "zod";
import { isUnavailableError } from "../backend-error";
import { createHttpTransport, noContentSchema, REQUEST_TIMEOUT_MS } from "../transport";

const REQUEST = { method: "GET", path: "/wines", schema: z.object({ name: z.string() }) } as const;

async function startServer(handleRequest: RequestListener, token?: string) {
  const server = createServer(handleRequest).listen(0, "127.0.0.1");
  onTestFinished(() => server.close().closeAllConnections());
  await once(server, "listening");
  const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return { server, sendRequest: createHttpTransport({ baseUrl, fetch, getToken: () => token }) };
}

async function serveResponse(status: number, body: string, headers = {}) {
  const { sendRequest } = await startServer((_request, response) =>
    response.writeHead(status, headers).end(body),
  );
  return sendRequest;
}

function createErrorBody(code: string, fields?: Record<string, string>) {
  return JSON.stringify({ error: { code, message: "request refused", fields } });
}

const echoRequest: RequestListener = async (request, response) => {
  const { url, headers } = request;
  response.end(
    JSON.stringify({
      url,
      authorization: headers.authorization,
      contentType: headers["content-type"],
      body: await text(request),
    }),
  );
};

afterEach(() => vi.useRealTimers());

describe("HTTP transport", () => {
  it.each(["../me", "%2e%2e/me", "a?b", ""])(
    "answers not_found for the ID %j without a request",
    async (wineId) => {
      const fetch = vi.fn();
      const sendRequest = createHttpTransport({ baseUrl: "", fetch });

      await expect(sendRequest({ ...REQUEST, path: `/wines/${wineId}` })).rejects.toMatchObject({
        code: "not_found",
      });
      expect(fetch).not.toHaveBeenCalled();
    },
  );

  it("encodes the query, omits undefined values and sends no token for a guest", async () => {
    const { sendRequest } = await startServer(echoRequest);
    const query = { q: "rosé & 5%", sparkling: false, lat: 0, cursor: undefined };

    expect(await sendRequest({ ...REQUEST, query, schema: z.unknown() })).toEqual({
      url: "/wines?q=ros%C3%A9+%26+5%25&sparkling=false&lat=0",
      body: "",
    });
  });

  it.each([
    ["application/json", { json: { name: "Pálava" } }, '{"name":"Pálava"}'],
    ["application/octet-stream", { bytes: new TextEncoder().encode("a;b") }, "a;b"],
  ])("sends an %s body with the bearer token", async (contentType, payload, body) => {
    const { sendRequest } = await startServer(echoRequest, "session-token");

    expect(
      await sendRequest({ method: "POST", path: "/wines", schema: z.unknown(), ...payload }),
    ).toEqual({
      url: "/wines",
      authorization: "Bearer session-token",
      contentType,
      body,
    });
  });

  it("resolves status 204 with undefined", async () => {
    const sendRequest = await serveResponse(204, "");

    await expect(sendRequest({ ...REQUEST, schema: noContentSchema })).resolves.toBeUndefined();
  });

  it("returns CSV as bytes, with its byte order mark", async () => {
    const sendRequest = await serveResponse(200, "\ufeffa", {
      "Content-Type": "text/csv; charset=utf-8",
    });

    expect(await sendRequest({ ...REQUEST, schema: z.instanceof(Uint8Array) })).toEqual(
      Uint8Array.of(0xef, 0xbb, 0xbf, 0x61),
    );
  });

  it("resolves a body with resultStatus only when it matches the schema", async () => {
    const request = { ...REQUEST, resultStatus: 400 };
    const fetchResult = await serveResponse(400, '{"name":"Pálava"}');
    const fetchError = await serveResponse(
      400,
      createErrorBody("validation_failed", { name: "required" }),
    );

    expect(await fetchResult(request)).toEqual({ name: "Pálava" });
    await expect(fetchError(request)).rejects.toMatchObject({
      code: "validation_failed",
      fields: { name: "required" },
    });
  });

  it("exposes Retry-After in seconds", async () => {
    const sendRequest = await serveResponse(429, createErrorBody("rate_limited"), {
      "Retry-After": "90",
    });

    await expect(sendRequest(REQUEST)).rejects.toMatchObject({
      code: "rate_limited",
      retryAfterSeconds: 90,
    });
  });

  it.each([
    [404, "not_found", "not_found", false],
    [409, "code_of_a_later_release", undefined, false],
    [500, "internal_error", "internal_error", true],
    [503, "mail_unavailable", "mail_unavailable", false],
  ])("classifies status %i with code %s", async (status, sentCode, code, isUnavailable) => {
    const sendRequest = await serveResponse(status, createErrorBody(sentCode));

    const error = await sendRequest(REQUEST).catch((reason) => reason);

    expect(error).toMatchObject({ kind: "http", status, code });
    expect(isUnavailableError(error)).toBe(isUnavailable);
  });

  it.each([
    ["a captive portal's page", 200, "<html>Accept the Wi-Fi terms</html>"],
    ["a proxy's 401", 401, '{"message":"login required"}'],
    ["a proxy's 404", 404, "Not Found"],
    ["an empty 502", 502, ""],
    ["JSON of another shape", 200, '{"name":1}'],
  ])("treats %s as an unavailable backend", async (_description, status, body) => {
    const sendRequest = await serveResponse(status, body);

    const error = await sendRequest(REQUEST).catch((reason) => reason);

    expect(error).toMatchObject({ kind: "invalid_response", status: undefined });
    expect(isUnavailableError(error)).toBe(true);
  });

  it("reports a connection that closes within the body as a network error", async () => {
    const { sendRequest } = await startServer((_request, response) =>
      response.write('{"name":', () => response.destroy()),
    );

    await expect(sendRequest(REQUEST)).rejects.toMatchObject({ kind: "network" });
  });

  it.each<[string, RequestListener]>([
    ["the headers", () => undefined],
    ["the end of the body", (_request, response) => response.write('{"name":')],
  ])("times out while waiting for %s", async (_description, handleRequest) => {
    const { server, sendRequest } = await startServer(handleRequest);
    vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] });

    const pendingError = sendRequest(REQUEST).catch((reason) => reason);
    await once(server, "request");
    await vi.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

    expect(await pendingError).toMatchObject({
      kind: "timeout",
      message: "GET /wines exceeded the timeout of 10000 ms",
    });
  });
});
