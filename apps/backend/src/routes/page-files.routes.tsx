/** @jsxImportSource hono/jsx */
import { renderToString } from "hono/jsx/dom/server";
import { z } from "zod";
import { getPublicEvent } from "../controllers/events.controller";
import { createResponse } from "../http/responses";
import { Logo } from "../pages/components/Logo";
import { serializeEventCalendar } from "../pages/event-calendar";
import { readFontFile } from "../pages/fonts";
import { renderPreviewImage } from "../pages/preview-image";
import { describeFileResponse } from "./define-page-route";
import { defineRoute } from "./define-route";

const ASSET_CACHE_HEADERS = { "Cache-Control": "public, max-age=2592000" };

export const pageFileRoutes = [
  defineRoute(
    {
      method: "get",
      path: "/event/{id}/calendar.ics",
      summary: "Get an event as an iCalendar file",
      access: "public",
      customResponses: describeFileResponse("text/calendar"),
    },
    async ({ dataStore, clock, config }, { context, params }) => {
      const event = await getPublicEvent({ dataStore, clock }, params.id);
      return createResponse(context, serializeEventCalendar(event, config.publicUrl, clock.now()), {
        headers: {
          "Content-Type": "text/calendar; charset=utf-8",
          "Content-Disposition": 'attachment; filename="decivino.ics"',
        },
      });
    },
  ),
  defineRoute(
    {
      method: "get",
      path: "/fonts/{fileName}",
      summary: "Get a font of the public pages",
      access: "public",
      params: z.object({ fileName: z.string() }),
      customResponses: describeFileResponse("font/woff2"),
    },
    async (_dependencies, { context, params }) =>
      createResponse(context, await readFontFile(params.fileName), {
        headers: { "Content-Type": "font/woff2", ...ASSET_CACHE_HEADERS },
      }),
  ),
  defineRoute(
    {
      method: "get",
      path: "/icon.svg",
      summary: "Get the icon of the public pages",
      access: "public",
      customResponses: describeFileResponse("image/svg+xml"),
    },
    (_dependencies, { context }) =>
      createResponse(context, renderToString(<Logo />), {
        headers: { "Content-Type": "image/svg+xml", ...ASSET_CACHE_HEADERS },
      }),
  ),

  defineRoute(
    {
      method: "get",
      path: "/preview.png",
      summary: "Get the link preview image of a page without a photo",
      access: "public",
      customResponses: describeFileResponse("image/png"),
    },
    async (_dependencies, { context }) =>
      createResponse(context, await renderPreviewImage(), {
        headers: { "Content-Type": "image/png", ...ASSET_CACHE_HEADERS },
      }),
  ),
];
