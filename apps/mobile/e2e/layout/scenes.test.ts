import { FLOWS_BY_AREA } from "../screenshots/flows";
import { checkFlow, runWithBackend } from "./driver/check-flow";
import { ROUTE_CONTEXT } from "./driver/native-app";

const visitedRoutes = new Set<string>();

/** Groups and `index` are not part of a URL. */
function formatRoute(segments: string[]) {
  return `/${segments.filter((segment) => !/^(\.|\(.+\)|index)$/.test(segment)).join("/")}`;
}

for (const [area, flows] of Object.entries(FLOWS_BY_AREA)) {
  for (const flow of flows.filter(({ isPublicPage }) => !isPublicPage)) {
    test(`@${area} ${Object.keys(flow.scenes).join(", ")}`, async () => {
      const { faults, segmentLists } = await runWithBackend({ hasSampleData: true }, (backend) =>
        checkFlow(flow, backend),
      );
      for (const segments of segmentLists) visitedRoutes.add(formatRoute(segments));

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
