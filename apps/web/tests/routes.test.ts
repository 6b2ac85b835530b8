import { existsSync, readdirSync, readFileSync } from "node:fs";
import { dirname, join, relative, resolve } from "node:path";
import ts from "typescript";
import { expect, it } from "vitest";

const WEB_DIRECTORY = join(import.meta.dirname, "../src");
const MOBILE_DIRECTORY = join(import.meta.dirname, "../../mobile/src");
const VARIABLE = "*";

const routeFiles = readdirSync(join(WEB_DIRECTORY, "app"), { recursive: true, encoding: "utf8" })
  .filter((file) => file.endsWith(".tsx"))
  .map((file) => `/${file}`);

function resolveImport(importerPath: string, specifier: string) {
  const basePath = resolve(
    dirname(importerPath),
    specifier.replace(/^@(?=\/)/, MOBILE_DIRECTORY).replace(/^~/, WEB_DIRECTORY),
  );
  return [".ts", ".tsx", "/index.tsx"].map((suffix) => basePath + suffix).filter(existsSync);
}

/** Returns the modules that the console's routes import, directly or not. */
function listReachableModules() {
  const modulePaths = new Set(routeFiles.map((file) => join(WEB_DIRECTORY, "app", file)));
  for (const modulePath of modulePaths) {
    for (const { fileName } of ts.preProcessFile(readFileSync(modulePath, "utf8")).importedFiles)
      resolveImport(modulePath, fileName).forEach((path) => modulePaths.add(path));
  }
  return [...modulePaths];
}

/** API paths live in `packages/common`, so each literal that starts with a slash names a screen. */
function listScreenPaths(node: ts.Node): string[] {
  let text = ts.isStringLiteralLike(node) ? node.text : "";
  if (ts.isTemplateExpression(node))
    text = [node.head.text, ...node.templateSpans.map((span) => span.literal.text)].join(VARIABLE);
  return [...(/^\/[^?]+/.exec(text) ?? []), ...node.getChildren().flatMap(listScreenPaths)];
}

function isServed(screenPath: string) {
  const segments = screenPath.split("/");
  return routeFiles.some((file) => {
    const routeSegments = file.replace(/(\/index)?\.tsx$/, "").split("/");
    return (
      routeSegments.length === segments.length &&
      routeSegments.every(
        (segment, index) =>
          segment.startsWith("[") || [segment, VARIABLE].includes(segments[index]),
      )
    );
  });
}

const links = listReachableModules()
  .filter((modulePath) => modulePath.startsWith(MOBILE_DIRECTORY))
  .flatMap((modulePath) =>
    listScreenPaths(
      ts.createSourceFile(
        modulePath,
        readFileSync(modulePath, "utf8"),
        ts.ScriptTarget.Latest,
        true,
      ),
    ).map((screenPath) => ({ screenPath, module: relative(MOBILE_DIRECTORY, modulePath) })),
  );

it("serves every path that the app's screens in the console can open", () => {
  expect(links.map(({ screenPath }) => screenPath)).toContain("/operator/*/hours");
  expect(links.filter(({ screenPath }) => !isServed(screenPath))).toEqual([]);
});

it("has each of the app's screens for operators and administrators", () => {
  const expectedFiles = readdirSync(join(MOBILE_DIRECTORY, "app/(tabs)/(profile)"), {
    recursive: true,
    encoding: "utf8",
  }).filter((file) => /^(admin|claims|invitations|operator).*(?<!_layout)\.tsx$/.test(file));

  expect(expectedFiles).toContain("claims/new.tsx");
  expect(expectedFiles.filter((file) => !routeFiles.includes(`/${file}`))).toEqual([]);
});
