import { once } from "node:events";

export default async function stopTestHost() {
  if (globalThis.testHost.kill()) await once(globalThis.testHost, "exit");
}
