import { createCrashReporter } from "@/device/native/crash-reporter";
import { BackendError } from "@decivino/common";
import * as Sentry from "@sentry/react-native";
import { once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";
import { Platform } from "react-native";
import { nodeFetch } from "../setup/node-fetch";

const RELEASE = "app.decivino@1.0.0+7";
const USER_CONTENT = {
  email: "jana.novakova@mail.example",
  token: "Zk3vQ9xT1mWb7RcYh2LpN8sJ4uEaG6dK0oViXfBq5Cw",
  position: "lat=50.087&lng=14.421",
  searchText: "Vinohrady",
  note: "Corked and the waiter Pavel argued",
};
const USER_VALUES = Object.values(USER_CONTENT);

let requests;
let isReachable;
let sentryDsn;

const server = createServer(async (request, response) => {
  if (!isReachable) return request.destroy();
  requests.push({ url: request.url, headers: request.headers, body: await text(request) });
  response.writeHead(200, { Connection: "close" }).end("{}");
});

/** An envelope is a header line followed by a header line and a payload line for each item. */
async function flushEvents() {
  await Sentry.flush();
  return requests.map(({ body }) => JSON.parse(body.split("\n")[2]));
}

function findSentUserValues() {
  return USER_VALUES.filter((value) => JSON.stringify(requests).includes(value));
}

const defaultErrorHandler = jest.fn();

beforeAll(async () => {
  globalThis.fetch = nodeFetch;
  ErrorUtils.setGlobalHandler(defaultErrorHandler);
  await once(server.listen(0, "127.0.0.1"), "listening");
  sentryDsn = `http://publickey@127.0.0.1:${server.address().port}/1`;
});

beforeEach(() => {
  requests = [];
  isReachable = true;
  Sentry.getCurrentScope().setClient(undefined);
  Sentry.getIsolationScope().clear();
});

afterAll(() => once(server.close(), "close"));

it("does not start the SDK without a DSN", () => {
  createCrashReporter({ release: RELEASE }).reportError(new Error("unreported"));

  expect(Sentry.getClient()).toBeUndefined();
});

it("sends one event with the error's type, bundle positions, release and platform", async () => {
  createCrashReporter({ sentryDsn, release: RELEASE }).reportError(new RangeError("out of range"));

  const events = await flushEvents();
  expect(events).toMatchObject([
    {
      release: RELEASE,
      contexts: { os: { name: Platform.OS } },
      exception: { values: [{ type: "RangeError" }] },
    },
  ]);
  expect(events[0].exception.values[0].stacktrace.frames.at(-1)).toEqual({
    filename: Platform.select({
      ios: "app:///main.jsbundle",
      android: "app:///index.android.bundle",
    }),
    lineno: expect.any(Number),
    colno: expect.any(Number),
    in_app: true,
  });
});

it("tags a backend error with its kind, status and code", async () => {
  const error = new BackendError("http", "invalid note", {
    status: 400,
    code: "validation_failed",
  });

  createCrashReporter({ sentryDsn, release: RELEASE }).reportError(error);

  expect(await flushEvents()).toMatchObject([
    { tags: { kind: "http", status: 400, code: "validation_failed" } },
  ]);
});

it.each([
  ["an error's message", new Error(USER_VALUES.join(" "))],
  [
    "message lines that parse as stack frames",
    new Error(USER_VALUES.map((value) => `\n    at ${value} (${value}:18:30)`).join("")),
  ],
  ["an error's cause", new Error("request failed", { cause: new Error(USER_VALUES.join(" ")) })],
  ["an error's properties", new BackendError("http", "invalid body", { fields: USER_CONTENT })],
  ["a thrown object", { ...USER_CONTENT, [USER_CONTENT.email]: true }],
  ["a thrown string", USER_VALUES.join(" ")],
])("sends no user content from %s", async (_source, error) => {
  createCrashReporter({ sentryDsn, release: RELEASE }).reportError(error);

  expect(await flushEvents()).toHaveLength(1);
  expect(findSentUserValues()).toEqual([]);
});

it("sends no user content from the SDK's scope", async () => {
  const crashReporter = createCrashReporter({ sentryDsn, release: RELEASE });
  Sentry.setUser({ email: USER_CONTENT.email });
  Sentry.setTags(USER_CONTENT);
  Sentry.setContext("form", USER_CONTENT);
  Sentry.addBreadcrumb({ type: "http", data: { url: `/venues?${USER_CONTENT.position}` } });

  crashReporter.reportError(new Error("render failed"));

  expect(await flushEvents()).toHaveLength(1);
  expect(findSentUserValues()).toEqual([]);
});

it("reports an uncaught error without user content and passes it to the default handler", async () => {
  createCrashReporter({ sentryDsn, release: RELEASE });
  const error = new TypeError(USER_VALUES.join(" "));

  await ErrorUtils.getGlobalHandler()(error, true);

  expect(await flushEvents()).toMatchObject([
    {
      level: "fatal",
      exception: { values: [{ type: "TypeError", mechanism: { handled: false } }] },
    },
  ]);
  expect(findSentUserValues()).toEqual([]);
  expect(defaultErrorHandler).toHaveBeenCalledWith(error, true);
});

it("drops a report while the endpoint is unreachable and does not send it later", async () => {
  const crashReporter = createCrashReporter({ sentryDsn, release: RELEASE });
  isReachable = false;
  crashReporter.reportError(new RangeError("dropped"));
  await flushEvents();

  isReachable = true;
  crashReporter.reportError(new TypeError("delivered"));

  expect(await flushEvents()).toMatchObject([{ exception: { values: [{ type: "TypeError" }] } }]);
});
