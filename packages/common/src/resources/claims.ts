import {
  claimListSchema,
  claimSchema,
  correctClaimSchema,
  createClaimSchema,
  similarVenueQuerySchema,
  venueListSchema,
} from "@decivino/validators";
import type { Resource } from "../endpoint";

export const claimsResource = {
  listClaims: {
    method: "get",
    path: "/me/claims",
    summary: "List the caller's claims, newest first",
    access: "member",
    response: claimListSchema,
  },
  createClaim: {
    method: "post",
    path: "/claims",
    summary: "Ask to operate a new or an existing venue",
    access: "contributor",
    body: createClaimSchema,
    response: claimSchema,
    status: 201,
  },
  correctClaim: {
    method: "patch",
    path: "/claims/{id}",
    summary: "Correct a pending claim",
    access: "contributor",
    body: correctClaimSchema,
    response: claimSchema,
  },
  withdrawClaim: {
    method: "delete",
    path: "/claims/{id}",
    summary: "Withdraw a pending claim, with the venue that it proposed",
    access: "member",
  },
  listSimilarVenues: {
    method: "get",
    path: "/claims/similar-venues",
    summary: "List the nearby listed venues of which a new one may be a duplicate",
    access: "member",
    query: similarVenueQuerySchema,
    response: venueListSchema,
  },
} as const satisfies Resource;
