import { z } from "zod";

/** Every error code that the backend returns, with its HTTP status. */
export const ERROR_STATUS_BY_CODE = {
  validation_failed: 400,
  invalid_code: 400,
  code_expired: 400,
  email_undeliverable: 400,
  unauthenticated: 401,
  forbidden: 403,
  account_suspended: 403,
  own_venue_rating: 403,
  not_found: 404,
  id_conflict: 409,
  edit_conflict: 409,
  already_operator: 409,
  already_team_member: 409,
  venue_in_use: 409,
  claim_changed: 409,
  claim_exists: 409,
  claim_limit_reached: 409,
  claim_already_decided: 409,
  wine_limit_reached: 409,
  event_limit_reached: 409,
  venue_not_approved: 409,
  event_not_editable: 409,
  payload_too_large: 413,
  unsupported_media_type: 415,
  file_without_text: 415,
  rate_limited: 429,
  internal_error: 500,
  mail_unavailable: 503,
  service_unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS_BY_CODE;

export function isErrorCode(code: string): code is ErrorCode {
  return Object.hasOwn(ERROR_STATUS_BY_CODE, code);
}

export const errorResponseSchema = z.object({
  error: z.object({
    // Not an enum: an installed app must accept codes that a later server adds.
    code: z.string(),
    message: z.string(),
    /** Technical messages by dotted field path. */
    fields: z.record(z.string(), z.string()).optional(),
  }),
});
export type ErrorResponse = z.output<typeof errorResponseSchema>;
