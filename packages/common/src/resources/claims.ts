import { claimListSchema, claimSchema, createClaimSchema } from "@decivino/validators";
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
} as const satisfies Resource;
