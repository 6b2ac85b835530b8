import type { TestBackend } from "../../support/test-backend";
import { createNewMember } from "../accounts";
import type { Flow } from "../flow";
import { closeSheet, pressControl } from "../steps";

async function createStaffMember(backend: TestBackend) {
  const member = await createNewMember(backend);
  const { teams } = await backend.signIn("operator");
  const venue = await backend.getVenueByName("Třetí deci");
  const { id } = await teams.sendInvitation(venue.id, { email: member.session.user.email });
  return {
    ...member,
    session: { ...member.session, user: await member.teams.acceptInvitation(id) },
  };
}

export const TEAM_FLOWS: Flow[] = [
  {
    path: "/invitations",
    login: "member",
    scenes: {
      invitations: [],
      "invitation-refusal-sheet": [pressControl("team.received.decline")],
      "console-without-pin": [closeSheet, pressControl("team.received.accept")],
      "venue-position": [pressControl("operator.position.action")],
    },
  },
  { path: "/invitations", login: "operator", scenes: { "invitations-empty": [] } },
  { path: "/account/notifications", login: "operator", scenes: { "mail-settings": [] } },
  {
    path: "/operator/:venue/team",
    login: "operator",
    scenes: {
      team: [],
      "invitation-sheet": [pressControl("team.invite.action.staff")],
      "member-removal-sheet": [
        closeSheet,
        pressControl("admin.moreActions"),
        pressControl("team.removal.action"),
      ],
      "sent-invitation-sheet": [closeSheet, pressControl(/barbora@/)],
      "team-departure-sheet": [closeSheet, pressControl("team.leave.action")],
    },
  },
  { path: "/operator/:venue/team", login: createStaffMember, scenes: { "team-staff": [] } },
];
