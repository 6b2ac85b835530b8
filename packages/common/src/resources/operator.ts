import {
  openReportListSchema,
  operatorVenueListSchema,
  operatorVenueSchema,
  venueEventSchema,
  venueFeedbackSchema,
  venueRatingPageSchema,
  venueRatingSchema,
  wineSchema,
  type CreateEventRequest,
  type CreateWineRequest,
  type List,
  type OpenReport,
  type OperatorReplyInput,
  type OperatorVenue,
  type OperatorVenueSummary,
  type Page,
  type UpdateEventInput,
  type UpdateVenueRequest,
  type UpdateWineInput,
  type VenueEvent,
  type VenueFeedback,
  type VenueRating,
  type Wine,
} from "@decivino/validators";
import { noContentSchema, type Transport } from "../transport";

export type OperatorResource = {
  listVenues: () => Promise<List<OperatorVenueSummary>>;
  getVenue: (venueId: string) => Promise<OperatorVenue>;
  updateVenue: (venueId: string, changes: UpdateVenueRequest) => Promise<OperatorVenue>;
  uploadPhoto: (venueId: string, bytes: Uint8Array<ArrayBuffer>) => Promise<OperatorVenue>;
  deletePhoto: (venueId: string) => Promise<void>;
  createWine: (venueId: string, wine: CreateWineRequest) => Promise<Wine>;
  updateWine: (wineId: string, changes: UpdateWineInput) => Promise<Wine>;
  confirmWineList: (venueId: string) => Promise<OperatorVenue>;
  createEvent: (venueId: string, event: CreateEventRequest) => Promise<VenueEvent>;
  updateEvent: (eventId: string, changes: UpdateEventInput) => Promise<VenueEvent>;
  cancelEvent: (eventId: string) => Promise<VenueEvent>;
  getFeedback: (venueId: string) => Promise<VenueFeedback>;
  listRatings: (venueId: string, cursor?: string) => Promise<Page<VenueRating>>;
  upsertReply: (ratingId: string, input: OperatorReplyInput) => Promise<VenueRating>;
  deleteReply: (ratingId: string) => Promise<void>;
  listReports: (venueId: string) => Promise<List<OpenReport>>;
  resolveReport: (reportId: string) => Promise<void>;
};

export function createOperatorResource(sendRequest: Transport): OperatorResource {
  return {
    listVenues: () =>
      sendRequest({ method: "GET", path: "/operator/venues", schema: operatorVenueListSchema }),
    getVenue: (venueId) =>
      sendRequest({
        method: "GET",
        path: `/operator/venues/${venueId}`,
        schema: operatorVenueSchema,
      }),
    updateVenue: (venueId, changes) =>
      sendRequest({
        method: "PATCH",
        path: `/operator/venues/${venueId}`,
        json: changes,
        schema: operatorVenueSchema,
      }),
    uploadPhoto: (venueId, bytes) =>
      sendRequest({
        method: "PUT",
        path: `/operator/venues/${venueId}/photo`,
        bytes,
        schema: operatorVenueSchema,
      }),
    deletePhoto: (venueId) =>
      sendRequest({
        method: "DELETE",
        path: `/operator/venues/${venueId}/photo`,
        schema: noContentSchema,
      }),
    createWine: (venueId, wine) =>
      sendRequest({
        method: "POST",
        path: `/operator/venues/${venueId}/wines`,
        json: wine,
        schema: wineSchema,
      }),
    updateWine: (wineId, changes) =>
      sendRequest({
        method: "PATCH",
        path: `/operator/wines/${wineId}`,
        json: changes,
        schema: wineSchema,
      }),
    confirmWineList: (venueId) =>
      sendRequest({
        method: "POST",
        path: `/operator/venues/${venueId}/wines/confirm`,
        schema: operatorVenueSchema,
      }),
    createEvent: (venueId, event) =>
      sendRequest({
        method: "POST",
        path: `/operator/venues/${venueId}/events`,
        json: event,
        schema: venueEventSchema,
      }),
    updateEvent: (eventId, changes) =>
      sendRequest({
        method: "PATCH",
        path: `/operator/events/${eventId}`,
        json: changes,
        schema: venueEventSchema,
      }),
    cancelEvent: (eventId) =>
      sendRequest({
        method: "POST",
        path: `/operator/events/${eventId}/cancel`,
        schema: venueEventSchema,
      }),
    getFeedback: (venueId) =>
      sendRequest({
        method: "GET",
        path: `/operator/venues/${venueId}/feedback`,
        schema: venueFeedbackSchema,
      }),
    listRatings: (venueId, cursor) =>
      sendRequest({
        method: "GET",
        path: `/operator/venues/${venueId}/ratings`,
        query: { cursor },
        schema: venueRatingPageSchema,
      }),
    upsertReply: (ratingId, input) =>
      sendRequest({
        method: "PUT",
        path: `/operator/ratings/${ratingId}/reply`,
        json: input,
        schema: venueRatingSchema,
      }),
    deleteReply: (ratingId) =>
      sendRequest({
        method: "DELETE",
        path: `/operator/ratings/${ratingId}/reply`,
        schema: noContentSchema,
      }),
    listReports: (venueId) =>
      sendRequest({
        method: "GET",
        path: `/operator/venues/${venueId}/reports`,
        schema: openReportListSchema,
      }),
    resolveReport: (reportId) =>
      sendRequest({
        method: "POST",
        path: `/operator/reports/${reportId}/resolve`,
        schema: noContentSchema,
      }),
  };
}
