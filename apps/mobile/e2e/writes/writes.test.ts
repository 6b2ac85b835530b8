import { API, type Endpoint } from "@decivino/common";
import { readdirSync } from "node:fs";
import path from "node:path";
import { runWithBackend } from "../layout/driver/check-flow";
import { checkWrite } from "./check-write";
import type { WriteCase } from "./write-case";

/** Only earlier releases of the app call these. */
const UNUSED_ENDPOINTS: Endpoint[] = [
  API.auth.signOut,
  API.admin.removeOperator,
  API.wineImport.importWines,
];

const CASES = readdirSync(path.join(__dirname, "cases")).flatMap((fileName) =>
  Object.values<WriteCase[]>(jest.requireActual(`./cases/${fileName}`))
    .flat()
    .map((writeCase) => ({ area: path.parse(fileName).name, writeCase })),
);

for (const { area, writeCase } of CASES) {
  test(`@${area} ${writeCase.name} survives a second tap and a lost response`, () =>
    runWithBackend({ hasSampleData: true }, (backend) => checkWrite(writeCase, backend)));
}

test("every endpoint that writes has a case", () => {
  const coveredEndpoints = [
    ...UNUSED_ENDPOINTS,
    ...CASES.map(({ writeCase }) => writeCase.endpoint),
  ];

  const uncoveredRoutes = Object.values(API)
    .flatMap((resource) => Object.values<Endpoint>(resource))
    .filter((endpoint) => endpoint.method !== "get" && !coveredEndpoints.includes(endpoint))
    .map((endpoint) => `${endpoint.method} ${endpoint.path}`);

  expect(uncoveredRoutes).toEqual([]);
});
