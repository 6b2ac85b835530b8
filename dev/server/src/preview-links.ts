import type { MiddlewareHandler } from "hono";

/** Points the public pages' app links at the browser preview, which cannot register a URL scheme. */
export function rewriteAppLinks(previewUrl: string): MiddlewareHandler {
  return async (context, next) => {
    // The body must arrive uncompressed.
    context.req.raw.headers.delete("Accept-Encoding");
    await next();
    if (!context.res.body || !context.res.headers.get("Content-Type")?.startsWith("text/html"))
      return;
    const html = await context.res.text();
    context.res = new Response(
      html.replaceAll('href="decivino://', `href="${previewUrl}/`),
      context.res,
    );
    context.res.headers.delete("Content-Length");
  };
}
