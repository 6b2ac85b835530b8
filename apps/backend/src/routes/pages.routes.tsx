/** @jsxImportSource hono/jsx */
import { LEGAL_DOCUMENTS } from "@decivino/common";
import type { Context } from "hono";
import QRCode from "qrcode";
import { z } from "zod";
import { getEvent, hasEventEnded } from "../controllers/events.controller";
import {
  getParentVenue,
  getPublicVenue,
  getVenueDetail,
  type VenueWithPhone,
} from "../controllers/venues.controller";
import { getWine } from "../controllers/wines.controller";
import { EmbedPage } from "../pages/EmbedPage";
import { EventPage } from "../pages/EventPage";
import { LegalPage } from "../pages/LegalPage";
import { MenuPage } from "../pages/MenuPage";
import { createPageResponse } from "../pages/page-response";
import { TableCardPage } from "../pages/TableCardPage";
import { VenuePage } from "../pages/VenuePage";
import { WinePage } from "../pages/WinePage";
import { WithdrawnPage } from "../pages/WithdrawnPage";
import { definePageRoute } from "./define-page-route";

function createWithdrawnResponse(
  context: Context,
  type: "wine" | "event",
  venue: VenueWithPhone,
): Response {
  return createPageResponse(context, <WithdrawnPage type={type} venue={venue} />, { status: 404 });
}

export const pageRoutes = [
  definePageRoute(
    {
      path: "/legal/{document}",
      summary: "Get a legal document's page",
      params: z.object({ document: z.enum(LEGAL_DOCUMENTS) }),
    },
    ({ config }, { params }) => <LegalPage document={params.document} config={config} />,
  ),
  definePageRoute(
    { path: "/venue/{id}", summary: "Get a venue's page" },
    async ({ dataStore, clock, config }, { params: { id } }) => {
      const venueDetail = await getVenueDetail({ dataStore, clock }, id);
      return <VenuePage venue={venueDetail.parseValue()} config={config} now={clock.now()} />;
    },
  ),
  definePageRoute(
    { path: "/venue/{id}/menu", summary: "Get a venue's printable menu" },
    async (dependencies, { params: { id } }) => {
      const venueDetail = await getVenueDetail(dependencies, id);
      return <MenuPage venue={venueDetail.parseValue()} config={dependencies.config} />;
    },
  ),
  definePageRoute(
    {
      path: "/venue/{id}/table-card",
      summary: "Get printable cards with the QR code of a venue's menu",
    },
    async ({ dataStore, config }, { params: { id } }) => {
      const { name } = await getPublicVenue(dataStore, id);
      const menuUrl = `${config.publicUrl}/venue/${id}/menu`;
      // Level Q recovers a quarter of the code, so a stained card still scans.
      const qrCodeSvg = await QRCode.toString(menuUrl, { type: "svg", errorCorrectionLevel: "Q" });
      return <TableCardPage venueName={name} menuUrl={menuUrl} qrCodeSvg={qrCodeSvg} />;
    },
  ),
  definePageRoute(
    {
      path: "/venue/{id}/embed",
      summary: "Get a venue's menu for a frame on its own website",
      query: z.object({ theme: z.enum(["light", "dark"]).default("light") }),
      canBeFramed: true,
    },
    async (dependencies, { params, query }) => {
      const venueDetail = await getVenueDetail(dependencies, params.id);
      return <EmbedPage venue={venueDetail.parseValue()} theme={query.theme} />;
    },
  ),
  definePageRoute(
    { path: "/wine/{id}", summary: "Get a wine's page" },
    async ({ dataStore, clock, config }, { context, params }) => {
      const wine = await getWine(dataStore, params.id);
      const venue = await getParentVenue(dataStore, "wine", wine);
      if (!wine.active) return createWithdrawnResponse(context, "wine", venue);
      return <WinePage wine={{ ...wine, venue }} config={config} now={clock.now()} />;
    },
  ),
  definePageRoute(
    { path: "/event/{id}", summary: "Get an event's page" },
    async ({ dataStore, clock, config }, { context, params }) => {
      const event = await getEvent(dataStore, params.id);
      const venue = await getParentVenue(dataStore, "event", event);
      if (hasEventEnded(event, clock.now()))
        return createWithdrawnResponse(context, "event", venue);
      return <EventPage event={{ ...event, venue }} config={config} />;
    },
  ),
];
