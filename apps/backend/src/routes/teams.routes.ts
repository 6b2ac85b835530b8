import { API } from "@decivino/common";
import {
  acceptInvitation,
  declineInvitation,
  listReceivedInvitations,
  revokeInvitation,
  sendInvitation,
} from "../controllers/invitations.controller";
import { getTeam, leaveTeam, removeTeamMember } from "../controllers/teams.controller";
import { defineRoute } from "./define-route";

export const teamRoutes = [
  defineRoute(API.teams.getTeam, ({ dataStore }, { params }) => getTeam(dataStore, params.id)),
  ...[API.teams.removeMember, API.admin.removeOperator].map((endpoint) =>
    defineRoute(endpoint, (dependencies, { session, params, query }) =>
      removeTeamMember(dependencies, session.user, {
        venueId: params.id,
        userId: params.userId,
        reason: query.reason,
      }),
    ),
  ),
  defineRoute(API.teams.leaveTeam, (dependencies, { session, params }) =>
    leaveTeam(dependencies, session.user.id, params.venueId),
  ),
  defineRoute(API.teams.sendInvitation, (dependencies, { session, params, body }) =>
    sendInvitation(
      dependencies,
      session.user,
      { venueId: params.id, email: body.email },
      body.maxRole,
    ),
  ),
  defineRoute(API.teams.revokeInvitation, (dependencies, { params }) =>
    revokeInvitation(dependencies, params.id, params.invitationId),
  ),
  defineRoute(API.teams.listInvitations, (dependencies, { session }) =>
    listReceivedInvitations(dependencies, session.user.email),
  ),
  defineRoute(API.teams.acceptInvitation, (dependencies, { session, params }) =>
    acceptInvitation(dependencies, session.user.id, params.id),
  ),
  defineRoute(API.teams.declineInvitation, (dependencies, { session, params }) =>
    declineInvitation(dependencies, session.user.id, params.id),
  ),
];
