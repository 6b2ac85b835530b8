import {
  createInvitationSchema,
  invitationSchema,
  operatorRemovalQuerySchema,
  receivedInvitationListSchema,
  teamSchema,
  userSchema,
} from "@decivino/validators";
import type { Resource } from "../endpoint";

export const teamsResource = {
  getTeam: {
    method: "get",
    path: "/operator/venues/{id}/team",
    summary: "List a venue's operators and unanswered invitations",
    access: { operatorOf: "venue" },
    response: teamSchema,
  },
  removeMember: {
    method: "delete",
    path: "/operator/venues/{id}/team/{userId}",
    summary: "Remove an operator and tell them why",
    access: { operatorOf: "venue", isOwnerRequired: true },
    query: operatorRemovalQuerySchema,
  },
  sendInvitation: {
    method: "post",
    path: "/operator/venues/{id}/invitations",
    summary: "Mail a new or renewed invitation; a repeat within 5 minutes changes nothing",
    access: { operatorOf: "venue", isOwnerRequired: true },
    body: createInvitationSchema,
    response: invitationSchema,
    status: 201,
  },
  revokeInvitation: {
    method: "delete",
    path: "/operator/venues/{id}/invitations/{invitationId}",
    summary: "Revoke an invitation",
    access: { operatorOf: "venue", isOwnerRequired: true },
  },
  listInvitations: {
    method: "get",
    path: "/me/invitations",
    summary: "List the open invitations to the caller's address",
    access: "member",
    response: receivedInvitationListSchema,
  },
  acceptInvitation: {
    method: "post",
    path: "/me/invitations/{id}/accept",
    summary: "Accept an invitation and become an operator of its venue",
    access: "contributor",
    response: userSchema,
  },
  declineInvitation: {
    method: "post",
    path: "/me/invitations/{id}/decline",
    summary: "Decline an invitation",
    access: "member",
  },
  leaveTeam: {
    method: "delete",
    path: "/me/teams/{venueId}",
    summary: "Stop operating a venue",
    access: "member",
    response: userSchema,
  },
} as const satisfies Resource;
