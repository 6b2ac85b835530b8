import { serveStatic } from "@hono/node-server/serve-static";
import type { Context } from "hono";
import type { BackendDependencies } from "../dependencies";
import type { App, AppEnvironment } from "../http/app-context";
import { DEFAULT_HEADERS } from "../http/responses";

const CONSOLE_PATH = "/console";
/** The export names each file in these directories by a hash of its content. */
const ASSET_PATH_PATTERN = /^\/(_expo|assets)\//;

const CONSOLE_HEADERS = {
  ...DEFAULT_HEADERS,
  "Content-Security-Policy": [
    "default-src 'none'",
    "script-src 'self'",
    // expo-font and expo-image add style elements at run time.
    "style-src 'self' 'unsafe-inline'",
    "connect-src 'self'",
    "font-src 'self'",
    // An unlisted venue's photo is fetched with the session token and shown from a blob.
    "img-src 'self' blob:",
    "form-action 'none'",
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ].join("; "),
  "Cross-Origin-Opener-Policy": "same-origin",
  "X-Robots-Tag": "noindex",
};

/** Serves the build of `apps/web`. Every path but an asset's gets the document, which routes it. */
export function registerConsoleRoute(app: App, { config }: BackendDependencies): void {
  const root = config.consoleDirectory;
  if (root === undefined) return;

  app.use(`${CONSOLE_PATH}/*`, async (context: Context<AppEnvironment, string>, next) => {
    const path = context.req.path.slice(CONSOLE_PATH.length);
    const isAsset = ASSET_PATH_PATTERN.test(path);
    const serveFile = serveStatic({
      root,
      precompressed: true,
      ...(isAsset ? { rewriteRequestPath: () => path } : { path: "index.html" }),
    });
    const response = await serveFile(context, () => Promise.resolve());
    if (!response) return next();

    for (const [name, value] of Object.entries(CONSOLE_HEADERS)) response.headers.set(name, value);
    response.headers.set(
      "Cache-Control",
      isAsset ? "public, max-age=31536000, immutable" : "no-cache",
    );
    return response;
  });
}
