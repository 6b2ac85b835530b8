import {
  adminClaimPageSchema,
  claimListSchema,
  claimSchema,
  createClaimSchema,
  idParamsSchema,
  pageQuerySchema,
  rejectClaimSchema,
} from "@decivino/validators";
import {
  createClaim,
  decideClaim,
  listOwnClaims,
  listPendingClaims,
} from "../controllers/claims.controller";
import { defineRoute } from "./define-route";

export const claimRoutes = [
  defineRoute(
    {
      method: "post",
      path: "/claims",
      summary: "Ask to operate a new or an existing venue",
      access: "contributor",
      body: createClaimSchema,
      response: claimSchema,
      status: 201,
    },
    (dependencies, { session, body }) => createClaim(dependencies, session.user, body),
  ),
  defineRoute(
    {
      method: "get",
      path: "/me/claims",
      summary: "List the caller's claims, newest first",
      access: "member",
      response: claimListSchema,
    },
    (dependencies, { session }) => listOwnClaims(dependencies, session.user.id),
  ),
  defineRoute(
    {
      method: "get",
      path: "/admin/claims",
      summary: "List pending claims, oldest first",
      access: "admin",
      query: pageQuerySchema,
      response: adminClaimPageSchema,
    },
    (dependencies, { query }) => listPendingClaims(dependencies, query.cursor),
  ),
  defineRoute(
    {
      method: "post",
      path: "/admin/claims/{id}/approve",
      summary: "Make the claimant an operator, and approve a pending venue",
      access: "admin",
      params: idParamsSchema,
      response: claimSchema,
    },
    (dependencies, { params }) =>
      decideClaim(dependencies, params.id, { status: "approved", reason: null }),
  ),
  defineRoute(
    {
      method: "post",
      path: "/admin/claims/{id}/reject",
      summary: "Reject a claim, and hide a pending venue",
      access: "admin",
      params: idParamsSchema,
      body: rejectClaimSchema,
      response: claimSchema,
    },
    (dependencies, { params, body }) =>
      decideClaim(dependencies, params.id, { status: "rejected", reason: body.reason }),
  ),
];
