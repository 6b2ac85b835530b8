import {
  claimListSchema,
  claimSchema,
  type Claim,
  type CreateClaimInput,
  type List,
} from "@decivino/validators";
import type { Transport } from "../transport";

export type ClaimsResource = {
  listClaims: () => Promise<List<Claim>>;
  createClaim: (claim: CreateClaimInput) => Promise<Claim>;
};

export function createClaimsResource(sendRequest: Transport): ClaimsResource {
  return {
    listClaims: () => sendRequest({ method: "GET", path: "/me/claims", schema: claimListSchema }),
    createClaim: (claim) =>
      sendRequest({ method: "POST", path: "/claims", json: claim, schema: claimSchema }),
  };
}
