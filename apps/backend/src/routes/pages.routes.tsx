/** @jsxImportSource hono/jsx */
import { LEGAL_DOCUMENTS } from "@decivino/common";
import QRCode from "qrcode";
import { z } from "zod";
import { getPublicEvent } from "../controllers/events.controller";
import { getPublicVenue, getVenueDetail } from "../controllers/venues.controller";
import { getPublicWine } from "../controllers/wines.controller";
import { EventPage } from "../pages/EventPage";
import { HomePage } from "../pages/HomePage";
import { LegalPage } from "../pages/LegalPage";
import { MenuPage } from "../pages/MenuPage";
import { TableCardPage } from "../pages/TableCardPage";
import { VenuePage } from "../pages/VenuePage";
import { WinePage } from "../pages/WinePage";
import { definePageRoute } from "./define-page-route";

export const pageRoutes = [
  definePageRoute({ path: "/", summary: "Get the home page" }, ({ config }) => (
    <HomePage config={config} />
  )),
  definePageRoute(
    {
      path: "/legal/{document}",
      summary: "Get a legal document's page",
      params: z.object({ document: z.enum(LEGAL_DOCUMENTS) }),
    },
    ({ config }, { document }) => <LegalPage document={document} config={config} />,
  ),
  definePageRoute(
    { path: "/venue/{id}", summary: "Get a venue's page" },
    async ({ dataStore, clock, config }, { id }) => {
      const venueDetail = await getVenueDetail({ dataStore, clock }, id);
      return <VenuePage venue={venueDetail.parseValue()} config={config} now={clock.now()} />;
    },
  ),
  definePageRoute(
    { path: "/venue/{id}/menu", summary: "Get a venue's printable menu" },
    async (dependencies, { id }) => {
      const venueDetail = await getVenueDetail(dependencies, id);
      return <MenuPage venue={venueDetail.parseValue()} config={dependencies.config} />;
    },
  ),
  definePageRoute(
    {
      path: "/venue/{id}/table-card",
      summary: "Get printable cards with the QR code of a venue's menu",
    },
    async ({ dataStore, config }, { id }) => {
      const { name } = await getPublicVenue(dataStore, id);
      const menuUrl = `${config.publicUrl}/venue/${id}/menu`;
      // Level Q recovers a quarter of the code, so a stained card still scans.
      const qrCodeSvg = await QRCode.toString(menuUrl, { type: "svg", errorCorrectionLevel: "Q" });
      return <TableCardPage venueName={name} menuUrl={menuUrl} qrCodeSvg={qrCodeSvg} />;
    },
  ),
  definePageRoute(
    { path: "/wine/{id}", summary: "Get a wine's page" },
    async ({ dataStore, clock, config }, { id }) => {
      const wine = await getPublicWine(dataStore, id);
      const { phone } = await getPublicVenue(dataStore, wine.venueId);
      return <WinePage wine={wine} venuePhone={phone} config={config} now={clock.now()} />;
    },
  ),
  definePageRoute(
    { path: "/event/{id}", summary: "Get an event's page" },
    async (dependencies, { id }) => (
      <EventPage event={await getPublicEvent(dependencies, id)} config={dependencies.config} />
    ),
  ),
];
