import { API } from "@decivino/common";
import { idParamsSchema } from "@decivino/validators";
import { z } from "zod";
import { getOperatorVenue } from "../controllers/operator-venues.controller";
import { getPublicPhoto, replaceVenuePhoto } from "../controllers/photos.controller";
import { createResponse } from "../http/responses";
import { PHOTO_SIZES } from "../models/records";
import { defineRoute } from "./define-route";
import { BINARY_SCHEMA } from "./route-documentation";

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
  defineRoute(API.operator.uploadPhoto, async (dependencies, { context, params }) => {
    const image = new Uint8Array(await context.req.arrayBuffer());
    await replaceVenuePhoto(dependencies, params.id, image);
    return getOperatorVenue(dependencies.dataStore, params.id);
  }),
  defineRoute(API.operator.deletePhoto, (dependencies, { params }) =>
    replaceVenuePhoto(dependencies, params.id, null),
  ),
];
