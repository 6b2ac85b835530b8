import { API } from "@decivino/common";
import { getVenueFeedback, listVenueWineRatings } from "../controllers/feedback.controller";
import { listVenueRatings } from "../controllers/rating-lists.controller";
import { deleteReply, upsertReply } from "../controllers/replies.controller";
import { defineRoute } from "./define-route";

export const feedbackRoutes = [
  defineRoute(API.operator.getFeedback, (dependencies, { params }) =>
    getVenueFeedback(dependencies, params.id),
  ),
  defineRoute(API.operator.listRatings, ({ dataStore }, { params, query }) =>
    listVenueRatings(dataStore, { venueId: params.id }, query.cursor),
  ),
  defineRoute(API.operator.listWineRatings, ({ dataStore }, { params, query }) =>
    listVenueWineRatings(dataStore, params.id, query.cursor),
  ),
  defineRoute(API.operator.upsertReply, (dependencies, { session, params, body }) =>
    upsertReply(dependencies, session.user.id, params.id, body.reply),
  ),
  defineRoute(API.operator.deleteReply, (dependencies, { params }) =>
    deleteReply(dependencies, params.id),
  ),
];
