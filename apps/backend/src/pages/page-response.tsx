/** @jsxImportSource hono/jsx */
import type { Context } from "hono";
import { renderToString } from "hono/jsx/dom/server";
import type { JSX } from "hono/jsx/jsx-runtime";
import type { RequestError } from "../errors";
import { createResponse, getErrorResponseOptions, type ResponseOptions } from "../http/responses";
import { ErrorPage } from "./ErrorPage";
import { PageContext, readPageRequest, type PageQuery } from "./page-context";
import { STYLESHEET_HASH } from "./styles/stylesheet";

const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  `style-src '${STYLESHEET_HASH}'`,
  "font-src 'self'",
  "img-src 'self'",
  "form-action 'self'",
  "base-uri 'none'",
].join("; ");

type PageOptions = ResponseOptions & { query?: PageQuery; canBeFramed?: boolean };

export function createPageResponse(
  context: Context,
  page: JSX.Element,
  { status, headers, query, canBeFramed }: PageOptions = {},
): Response {
  const markup = renderToString(
    <PageContext.Provider value={readPageRequest(context, query)}>{page}</PageContext.Provider>,
  );
  return createResponse(context, `<!doctype html>${markup}`, {
    status,
    headers: {
      "Content-Type": "text/html; charset=utf-8",
      "Content-Security-Policy":
        CONTENT_SECURITY_POLICY + (canBeFramed ? "" : "; frame-ancestors 'none'"),
      Vary: "Accept-Encoding, Accept-Language",
      ...headers,
    },
  });
}

export function createErrorPageResponse(context: Context, error: RequestError): Response {
  return createPageResponse(
    context,
    <ErrorPage code={error.code} />,
    getErrorResponseOptions(error),
  );
}
