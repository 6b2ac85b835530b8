import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { FLOWS_BY_AREA } from "../screenshots/flows";
import { checkFlow, runWithBackend } from "./driver/check-flow";
import { ROUTE_CONTEXT } from "./driver/native-app";

const COMPONENT_DIRECTORY = path.resolve(__dirname, "../../src/components");

const visitedRoutes = new Set<string>();
const visitedSheetOwners = new Set<string>();

/** Groups and `index` are not part of a URL. */
function formatRoute(segments: string[]) {
  return `/${segments.filter((segment) => !/^(\.|\(.+\)|index)$/.test(segment)).join("/")}`;
}

for (const [area, flows] of Object.entries(FLOWS_BY_AREA)) {
  for (const flow of flows.filter(({ isPublicPage }) => !isPublicPage)) {
    test(`@${area} ${Object.keys(flow.scenes).join(", ")}`, async () => {
      const { faults, segmentLists, sheetOwnerNames } = await runWithBackend(
        { hasSampleData: true },
        (backend) => checkFlow(flow, backend),
      );
      for (const segments of segmentLists) visitedRoutes.add(formatRoute(segments));
      for (const name of sheetOwnerNames) visitedSheetOwners.add(name);

      expect(faults).toEqual([]);
    });
  }
}

test("every route file has a scene", () => {
  const routes = ROUTE_CONTEXT.keys()
    .filter((filePath) => !filePath.endsWith("/_layout.tsx"))
    .map((filePath) => formatRoute(filePath.replace(/\.tsx$/, "").split("/")));

  expect(routes).toContain("/venue/[venueId]");
  expect(routes.filter((route) => !visitedRoutes.has(route))).toEqual([]);
});

test("every component that opens a sheet has a scene", () => {
  const sheetOwners = readdirSync(COMPONENT_DIRECTORY, { recursive: true, encoding: "utf8" })
    .filter((filePath) => filePath.endsWith(".tsx"))
    .filter((filePath) =>
      /<(BottomSheet|ChoiceSheet|form\.FormSheet)\b/.test(
        readFileSync(path.join(COMPONENT_DIRECTORY, filePath), "utf8"),
      ),
    )
    .map((filePath) => path.basename(filePath, ".tsx"));

  expect(sheetOwners).toContain("WineRatingSheet");
  expect(sheetOwners.filter((name) => !visitedSheetOwners.has(name))).toEqual([]);
});
