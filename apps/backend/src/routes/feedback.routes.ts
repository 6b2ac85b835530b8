import {
  idParamsSchema,
  operatorReplySchema,
  pageQuerySchema,
  venueFeedbackSchema,
  venueRatingPageSchema,
  venueRatingSchema,
} from "@decivino/validators";
import { getVenueFeedback } from "../controllers/feedback.controller";
import { listVenueRatings } from "../controllers/rating-lists.controller";
import { deleteReply, upsertReply } from "../controllers/replies.controller";
import { defineRoute } from "./define-route";

export const feedbackRoutes = [
  defineRoute(
    {
      method: "get",
      path: "/operator/venues/{id}/feedback",
      summary: "Summarize the ratings of a venue and its wines",
      access: { operatorOf: "venue" },
      params: idParamsSchema,
      response: venueFeedbackSchema,
    },
    (dependencies, { params }) => getVenueFeedback(dependencies, params.id),
  ),
  defineRoute(
    {
      method: "get",
      path: "/operator/venues/{id}/ratings",
      summary: "List the ratings of a venue of any status, newest first",
      access: { operatorOf: "venue" },
      params: idParamsSchema,
      query: pageQuerySchema,
      response: venueRatingPageSchema,
    },
    ({ dataStore }, { params, query }) =>
      listVenueRatings(dataStore, { venueId: params.id }, query.cursor),
  ),
  defineRoute(
    {
      method: "put",
      path: "/operator/ratings/{id}/reply",
      summary: "Create or replace the public reply to a venue rating",
      access: { operatorOf: "rating" },
      params: idParamsSchema,
      body: operatorReplySchema,
      response: venueRatingSchema,
    },
    (dependencies, { session, params, body }) =>
      upsertReply(dependencies, session.user.id, params.id, body.reply),
  ),
  defineRoute(
    {
      method: "delete",
      path: "/operator/ratings/{id}/reply",
      summary: "Remove the reply to a venue rating and resolve its reports",
      access: { operatorOf: "rating" },
      params: idParamsSchema,
    },
    (dependencies, { params }) => deleteReply(dependencies, params.id),
  ),
];
