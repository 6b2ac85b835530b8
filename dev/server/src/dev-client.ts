import { createHttpTransport } from "@decivino/common";
import {
  coordinatesSchema,
  createQueryNumberSchema,
  languageSchema,
  sessionSchema,
  type Session,
} from "@decivino/validators";
import { z } from "zod";

const messagesSchema = z.object({
  mail: z.array(
    z.object({
      to: z.string(),
      subject: z.string(),
      text: z.string(),
      signInCode: z.string().nullable(),
    }),
  ),
  notifications: z.array(
    z.object({
      userIds: z.array(z.string()),
      title: z.string(),
      body: z.string(),
      eventId: z.string(),
    }),
  ),
});
/** What the fake senders recorded, oldest first. */
export type RecordedMessages = z.output<typeof messagesSchema>;

const degreesSchema = createQueryNumberSchema(z.number());
export const mapPlacesQuerySchema = z.object({
  south: degreesSchema,
  west: degreesSchema,
  north: degreesSchema,
  east: degreesSchema,
  language: languageSchema,
});
export type MapPlacesQuery = z.output<typeof mapPlacesQuerySchema>;

const mapPlaceSchema = coordinatesSchema.extend({
  name: z.string(),
  population: z.number(),
  isDistrict: z.boolean(),
});
export type MapPlace = z.output<typeof mapPlaceSchema>;

export type DevClient = {
  getMessages: () => Promise<RecordedMessages>;
  /** Signs in without a code, creating the member when `email` is new. */
  createSession: (email: string) => Promise<Session>;
  listMapPlaces: (query: MapPlacesQuery) => Promise<MapPlace[]>;
};

/** Returns a client for the development server's `/dev` routes. */
export function createDevClient(baseUrl: string): DevClient {
  const sendRequest = createHttpTransport({ baseUrl, fetch });
  return {
    getMessages: () =>
      sendRequest({ method: "GET", path: "/dev/messages", schema: messagesSchema }),
    createSession: (email) =>
      sendRequest({
        method: "POST",
        path: "/dev/sessions",
        json: { email },
        schema: sessionSchema,
      }),
    listMapPlaces: (query) =>
      sendRequest({
        method: "GET",
        path: "/dev/map-places",
        query,
        schema: z.array(mapPlaceSchema),
      }),
  };
}
