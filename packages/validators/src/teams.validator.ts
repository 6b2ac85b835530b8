import { z } from "zod";
import { LIMITS } from "./limits";
import {
  createListSchema,
  createMultilineTextSchema,
  idSchema,
  timestampSchema,
} from "./primitives.validator";
import { emailSchema, userSchema } from "./users.validator";

/** Owners invite and remove people; staff do everything else. */
const teamRoleSchema = z.enum(["owner", "staff"]);
export type TeamRole = z.output<typeof teamRoleSchema>;

export const createInvitationSchema = z.object({
  email: emailSchema,
  /** With `staff`, an administrator invites as an owner does. */
  maxRole: teamRoleSchema.optional(),
});
export type CreateInvitationInput = z.output<typeof createInvitationSchema>;

export const invitationSchema = z.object({
  id: idSchema,
  venueId: idSchema,
  email: z.string(),
  role: teamRoleSchema,
  expiresAt: timestampSchema,
});
export type Invitation = z.output<typeof invitationSchema>;

const receivedInvitationSchema = invitationSchema.extend({
  venueName: z.string(),
  venueAddress: z.string(),
});
export type ReceivedInvitation = z.output<typeof receivedInvitationSchema>;
export const receivedInvitationListSchema = createListSchema(receivedInvitationSchema);

const teamMemberSchema = userSchema
  .pick({ id: true, email: true, displayName: true })
  .extend({ role: teamRoleSchema });
export type TeamMember = z.output<typeof teamMemberSchema>;

export const teamSchema = z.object({
  members: z.array(teamMemberSchema),
  /** Unanswered invitations, including those that have recently expired. */
  invitations: z.array(invitationSchema),
});
export type Team = z.output<typeof teamSchema>;

/** The removed operator receives `reason` by e-mail. */
export const operatorRemovalQuerySchema = z.object({
  reason: createMultilineTextSchema(LIMITS.reasonLength).optional(),
});
