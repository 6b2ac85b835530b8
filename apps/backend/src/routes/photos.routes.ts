import { API } from "@decivino/common";
import { idParamsSchema } from "@decivino/validators";
import { z } from "zod";
import { getOperatorVenue } from "../controllers/operator-venues.controller";
import { getPhoto, replaceVenuePhoto } from "../controllers/photos.controller";
import { createResponse } from "../http/responses";
import { PHOTO_SIZES } from "../models/records";
import { defineRoute } from "./define-route";
import { describeFileResponse } from "./route-documentation";

/** A hidden or deleted photo leaves shared caches within a day. */
const PUBLIC_CACHE_CONTROL = "public, max-age=86400, must-revalidate";

export const photoRoutes = [
  defineRoute(
    {
      method: "get",
      path: "/photos/{id}/{size}",
      summary: "Get the photo of a venue that is approved or that the caller operates",
      access: "personalized",
      params: idParamsSchema.extend({ size: z.enum(PHOTO_SIZES) }),
      customResponses: describeFileResponse("image/jpeg"),
    },
    async (dependencies, { context, params, session }) => {
      const { bytes, isPublic } = await getPhoto(dependencies, params, session?.user);
      const headers = {
        "Content-Type": "image/jpeg",
        "Cache-Control": isPublic ? PUBLIC_CACHE_CONTROL : "no-store",
      };
      return createResponse(context, bytes, { headers });
    },
  ),
  defineRoute(API.operator.uploadPhoto, async (dependencies, { context, params }) => {
    const image = new Uint8Array(await context.req.arrayBuffer());
    await replaceVenuePhoto(dependencies, params.id, image);
    return getOperatorVenue(dependencies.dataStore, params.id, dependencies.clock.now());
  }),
  defineRoute(API.operator.deletePhoto, (dependencies, { params }) =>
    replaceVenuePhoto(dependencies, params.id, null),
  ),
];
