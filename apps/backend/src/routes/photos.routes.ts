import { idParamsSchema, LIMITS, operatorVenueSchema } from "@decivino/validators";
import { z } from "zod";
import { getOperatorVenue } from "../controllers/operator-venues.controller";
import { getPublicPhoto, replaceVenuePhoto } from "../controllers/photos.controller";
import { createResponse } from "../http/responses";
import { PHOTO_SIZES } from "../models/records";
import { BINARY_SCHEMA, defineRoute } from "./define-route";

const PHOTO_HEADERS = {
  "Content-Type": "image/jpeg",
  "Cache-Control": "public, max-age=31536000, immutable",
};

export const photoRoutes = [
  defineRoute(
    {
      method: "get",
      path: "/photos/{id}/{size}",
      summary: "Get an approved venue's photo",
      access: "public",
      params: idParamsSchema.extend({ size: z.enum(PHOTO_SIZES) }),
      customResponses: {
        200: { description: "Success", content: { "image/jpeg": { schema: BINARY_SCHEMA } } },
      },
    },
    async (dependencies, { context, params }) => {
      const { bytes } = await getPublicPhoto(dependencies, params.id, params.size);
      return createResponse(context, bytes, { headers: PHOTO_HEADERS });
    },
  ),
  defineRoute(
    {
      method: "put",
      path: "/operator/venues/{id}/photo",
      summary: "Replace a venue's photo with a JPEG, PNG or WebP image",
      access: { operatorOf: "venue" },
      params: idParamsSchema,
      maxUploadBytes: LIMITS.photoBytes,
      response: operatorVenueSchema,
    },
    async (dependencies, { context, params }) => {
      const image = new Uint8Array(await context.req.arrayBuffer());
      await replaceVenuePhoto(dependencies, params.id, image);
      return getOperatorVenue(dependencies.dataStore, params.id);
    },
  ),
  defineRoute(
    {
      method: "delete",
      path: "/operator/venues/{id}/photo",
      summary: "Remove a venue's photo",
      access: { operatorOf: "venue" },
      params: idParamsSchema,
    },
    (dependencies, { params }) => replaceVenuePhoto(dependencies, params.id, null),
  ),
];
