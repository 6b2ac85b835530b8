/** @jsxImportSource hono/jsx */
import { renderToString } from "hono/jsx/dom/server";
import { z } from "zod";
import { getPublicEvent } from "../controllers/events.controller";
import { Logo } from "../pages/components/Logo";
import { serializeEventCalendar } from "../pages/event-calendar";
import { readFontFile } from "../pages/fonts";
import { renderPreviewImage } from "../pages/preview-image";
import { defineFileRoute } from "./define-file-route";

const ASSET_CACHE_HEADERS = { "Cache-Control": "public, max-age=2592000" };

export const pageFileRoutes = [
  defineFileRoute(
    {
      path: "/event/{id}/calendar.ics",
      summary: "Get an event as an iCalendar file",
      contentType: "text/calendar; charset=utf-8",
      headers: { "Content-Disposition": 'attachment; filename="decivino.ics"' },
    },
    async ({ dataStore, clock, config }, { params }) => {
      const event = await getPublicEvent({ dataStore, clock }, params.id);
      return serializeEventCalendar(event, config.publicUrl, clock.now());
    },
  ),
  defineFileRoute(
    {
      path: "/fonts/{fileName}",
      summary: "Get a font of the public pages",
      params: z.object({ fileName: z.string() }),
      contentType: "font/woff2",
      headers: ASSET_CACHE_HEADERS,
    },
    (_, { params }) => readFontFile(params.fileName),
  ),
  defineFileRoute(
    {
      path: "/icon.svg",
      summary: "Get the icon of the public pages",
      contentType: "image/svg+xml",
      headers: ASSET_CACHE_HEADERS,
    },
    () => renderToString(<Logo />),
  ),
  defineFileRoute(
    {
      path: "/preview.png",
      summary: "Get the link preview image of a page without a photo",
      contentType: "image/png",
      headers: ASSET_CACHE_HEADERS,
    },
    renderPreviewImage,
  ),
];
