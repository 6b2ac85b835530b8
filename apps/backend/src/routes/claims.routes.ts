import { API } from "@decivino/common";
import {
  approveClaim,
  listPendingClaims,
  reassignClaim,
  rejectClaim,
} from "../controllers/claim-decisions.controller";
import {
  correctClaim,
  createClaim,
  listOwnClaims,
  withdrawClaim,
} from "../controllers/claims.controller";
import { listSimilarListedVenues } from "../controllers/venues.controller";
import { defineRoute } from "./define-route";

export const claimRoutes = [
  defineRoute(API.claims.createClaim, (dependencies, { session, body }) =>
    createClaim(dependencies, session.user.id, body),
  ),
  defineRoute(API.claims.correctClaim, (dependencies, { session, params, body }) =>
    correctClaim(dependencies, session.user.id, params.id, body),
  ),
  defineRoute(API.claims.withdrawClaim, (dependencies, { session, params }) =>
    withdrawClaim(dependencies, session.user.id, params.id),
  ),
  defineRoute(API.claims.listClaims, (dependencies, { session }) =>
    listOwnClaims(dependencies, session.user),
  ),
  defineRoute(API.claims.listSimilarVenues, ({ dataStore }, { query }) =>
    listSimilarListedVenues(dataStore, query),
  ),
  defineRoute(API.admin.listClaims, (dependencies, { query }) =>
    listPendingClaims(dependencies, query.cursor),
  ),
  defineRoute(API.admin.approveClaim, (dependencies, { params, query }) =>
    approveClaim(dependencies, params.id, query.updatedAt),
  ),
  defineRoute(API.admin.rejectClaim, (dependencies, { params, body }) =>
    rejectClaim(dependencies, params.id, body.reason),
  ),
  defineRoute(API.admin.reassignClaim, (dependencies, { params, body }) =>
    reassignClaim(dependencies, params.id, body.venueId),
  ),
];
