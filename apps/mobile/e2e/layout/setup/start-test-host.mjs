import { spawn } from "node:child_process";
import { createInterface } from "node:readline";

export default async function startTestHost() {
  const testHost = spawn(
    process.execPath,
    ["--import", "tsx", "dev/scripts/start-test-host.ts", "--backends-only"],
    { cwd: new URL("../../../../..", import.meta.url), stdio: ["ignore", "pipe", "inherit"] },
  );
  globalThis.testHost = testHost;

  process.env.TEST_HOST_URL = await new Promise((resolve, reject) => {
    testHost.on("exit", (code) => reject(new Error(`the test host exited with code ${code}`)));
    createInterface(testHost.stdout).on("line", (line) => {
      const url = /^Test host: (\S+)/.exec(line)?.[1];
      if (url) resolve(url);
    });
  });
}
