import { API, type Endpoint } from "@decivino/common";
import { runWithBackend } from "../layout/driver/check-flow";
import { ACCOUNT_CASES } from "./cases/account";
import { ADMIN_CASES } from "./cases/admin";
import { IMPORT_CASES } from "./cases/imports";
import { MEMBER_CASES } from "./cases/member";
import { OPERATOR_CASES } from "./cases/operator";
import { CLAIM_CASES, TEAM_CASES } from "./cases/teams";
import { checkWrite } from "./check-write";

const CASES_BY_AREA = {
  account: ACCOUNT_CASES,
  admin: ADMIN_CASES,
  claims: CLAIM_CASES,
  imports: IMPORT_CASES,
  member: MEMBER_CASES,
  operator: OPERATOR_CASES,
  teams: TEAM_CASES,
};

/** Only earlier releases of the app call these. */
const UNUSED_ENDPOINTS = [API.auth.signOut, API.admin.removeOperator, API.wineImport.importWines];

for (const [area, writeCases] of Object.entries(CASES_BY_AREA)) {
  for (const writeCase of writeCases) {
    test(`@${area} ${writeCase.name} survives a second tap and a lost response`, () =>
      runWithBackend({ hasSampleData: true }, (backend) => checkWrite(writeCase, backend)));
  }
}

test("every endpoint that writes has a case", () => {
  const coveredEndpoints = Object.values(CASES_BY_AREA)
    .flatMap((writeCases) => writeCases.map(({ endpoint }) => endpoint))
    .concat(UNUSED_ENDPOINTS);

  const uncoveredRoutes = Object.values(API)
    .flatMap((resource) => Object.values<Endpoint>(resource))
    .filter((endpoint) => endpoint.method !== "get" && !coveredEndpoints.includes(endpoint))
    .map(({ method, path }) => `${method} ${path}`);

  expect(uncoveredRoutes).toEqual([]);
});
