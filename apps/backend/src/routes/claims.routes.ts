import { API } from "@decivino/common";
import {
  createClaim,
  decideClaim,
  listOwnClaims,
  listPendingClaims,
} from "../controllers/claims.controller";
import { defineRoute } from "./define-route";

export const claimRoutes = [
  defineRoute(API.claims.createClaim, (dependencies, { session, body }) =>
    createClaim(dependencies, session.user, body),
  ),
  defineRoute(API.claims.listClaims, (dependencies, { session }) =>
    listOwnClaims(dependencies, session.user.id),
  ),
  defineRoute(API.admin.listClaims, (dependencies, { query }) =>
    listPendingClaims(dependencies, query.cursor),
  ),
  defineRoute(API.admin.approveClaim, (dependencies, { params }) =>
    decideClaim(dependencies, params.id, { status: "approved", reason: null }),
  ),
  defineRoute(API.admin.rejectClaim, (dependencies, { params, body }) =>
    decideClaim(dependencies, params.id, { status: "rejected", reason: body.reason }),
  ),
];
