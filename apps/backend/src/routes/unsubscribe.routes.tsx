/** @jsxImportSource hono/jsx */
import { z } from "zod";
import { parseUnsubscribeToken, unsubscribeFromDigest } from "../controllers/digests.controller";
import { createPageResponse } from "../pages/page-response";
import { UnsubscribePage } from "../pages/UnsubscribePage";
import { PAGE_RESPONSES } from "./define-page-route";
import { defineRoute } from "./define-route";

const UNSUBSCRIBE_ROUTE = {
  path: "/unsubscribe/{token}",
  params: z.object({ token: z.string() }),
  access: "public",
  customResponses: PAGE_RESPONSES,
} as const;

export const unsubscribeRoutes = [
  // Mail scanners open every link, so a GET request changes nothing.
  defineRoute(
    { ...UNSUBSCRIBE_ROUTE, method: "get", summary: "Get the form that turns a digest off" },
    ({ config }, { context, params }) => {
      const { kind } = parseUnsubscribeToken(config, params.token);
      return createPageResponse(context, <UnsubscribePage kind={kind} isDone={false} />);
    },
  ),
  defineRoute(
    { ...UNSUBSCRIBE_ROUTE, method: "post", summary: "Turn a digest off, as in RFC 8058" },
    async (dependencies, { context, params }) => {
      const kind = await unsubscribeFromDigest(dependencies, params.token);
      return createPageResponse(context, <UnsubscribePage kind={kind} isDone />);
    },
  ),
];
