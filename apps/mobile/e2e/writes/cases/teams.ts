import { API } from "@decivino/common";
import { createNewMember } from "../../screenshots/accounts";
import { fillField, pressControl, waitForText } from "../../screenshots/steps";
import type { TestBackend } from "../../support/test-backend";
import { fillVenueForm } from "../venue-form-steps";
import type { WriteCase } from "../write-case";

const EMAIL = "waiter@decivino.test";

const sendClaim = pressControl("claim.form.submit");

async function createClaimant(backend: TestBackend) {
  const member = await createNewMember(backend);
  const { id } = await backend.getVenueByName("Třetí deci");
  await member.claims.createClaim({ venueId: id, message: "Argon." });
  return member;
}

const readClaims: WriteCase["readState"] = async ({ account }) =>
  (await account.claims.listClaims()).items;
const readUser: WriteCase["readState"] = ({ account }) => account.account.getUser();
const readInvitations: WriteCase["readState"] = async ({ account, venue }) =>
  (await account.teams.getTeam(venue.id)).invitations.filter(({ email }) => email === EMAIL);

export const CLAIM_CASES: WriteCase[] = [
  {
    name: "requesting a new venue",
    endpoint: API.claims.createClaim,
    path: "/claims/new",
    login: createNewMember,
    steps: [...fillVenueForm("U Lisu"), fillField("claim.form.message", "Argon."), sendClaim],
    recoverySteps: [
      fillField("claim.contact.name", "U Starého lisu"),
      sendClaim,
      waitForText("claim.form.sent"),
    ],
    readState: readClaims,
    expectedState: [{ venueName: "U Starého lisu" }],
  },
  {
    name: "correcting a request",
    endpoint: API.claims.correctClaim,
    path: "/claims",
    login: createClaimant,
    steps: [pressControl("common.edit"), fillField("claim.form.message", "Nitrogen."), sendClaim],
    recoverySteps: [sendClaim, waitForText("claim.form.sent")],
    readState: readClaims,
    expectedState: [{ message: "Nitrogen." }],
  },
  {
    name: "withdrawing a request",
    endpoint: API.claims.withdrawClaim,
    path: "/claims",
    login: createClaimant,
    steps: [pressControl("claim.withdrawal.action"), pressControl("claim.withdrawal.action")],
    recoverySteps: [waitForText("claim.empty")],
    readState: readClaims,
    expectedState: [],
  },
];

export const TEAM_CASES: WriteCase[] = [
  {
    name: "inviting staff",
    endpoint: API.teams.sendInvitation,
    path: "/operator/:venue/team",
    login: "operator",
    steps: [
      pressControl("team.invite.action.staff"),
      fillField("auth.email.label", EMAIL),
      pressControl("team.invite.submit"),
    ],
    recoverySteps: [pressControl("team.invite.submit"), waitForText("team.invite.done")],
    readState: readInvitations,
    expectedState: [{ role: "staff" }],
  },
  {
    name: "revoking an invitation",
    endpoint: API.teams.revokeInvitation,
    path: "/operator/:venue/team",
    async login(backend) {
      const owner = await backend.signIn("operator");
      const { id } = await backend.getVenueByName("Třetí deci");
      await owner.teams.sendInvitation(id, { email: EMAIL });
      return owner;
    },
    steps: [pressControl(new RegExp(EMAIL)), pressControl("team.invitation.revoke")],
    recoverySteps: [waitForText(new RegExp(`^${EMAIL}`), "hidden")],
    readState: readInvitations,
    expectedState: [],
  },
  {
    name: "accepting an invitation",
    endpoint: API.teams.acceptInvitation,
    path: "/profile",
    login: "member",
    steps: [pressControl("team.received.accept")],
    recoverySteps: [waitForText("profile.operatorConsole")],
    readState: readUser,
    expectedState: { role: "operator" },
  },
  {
    name: "declining an invitation",
    endpoint: API.teams.declineInvitation,
    path: "/invitations",
    login: "member",
    steps: [pressControl("team.received.decline"), pressControl("team.received.decline")],
    recoverySteps: [waitForText("team.received.empty")],
    readState: readUser,
    expectedState: { role: "member" },
  },
  {
    name: "removing staff",
    endpoint: API.teams.removeMember,
    path: "/operator/:venue/team",
    login: "operator",
    steps: [
      pressControl("admin.moreActions"),
      pressControl("team.removal.action"),
      fillField("admin.reason", "Moved away."),
      pressControl("team.removal.action"),
    ],
    recoverySteps: [waitForText(/^Staff$/, "hidden")],
    readState: ({ account, venue }) => account.teams.getTeam(venue.id),
    expectedState: { members: [{ role: "owner" }] },
  },
  {
    name: "leaving a team",
    endpoint: API.teams.leaveTeam,
    path: "/operator/:venue/team",
    login: "operator",
    steps: [pressControl("team.leave.action"), pressControl("team.leave.confirm")],
    recoverySteps: [waitForText("team.leave.action", "hidden")],
    readState: readUser,
    expectedState: { operatedVenueIds: [expect.any(String)] },
  },
];
