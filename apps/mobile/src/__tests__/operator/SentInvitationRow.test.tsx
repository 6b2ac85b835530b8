import { render } from "@testing-library/react-native";
import { I18nextProvider } from "react-i18next";
import { SentInvitationRow } from "@/components/team/SentInvitationRow";
import { TeamRow } from "@/components/team/TeamRow";
import { i18n } from "@/runtime/i18n";
import { startSession } from "@/stores/session-store";

jest.mock("@/components/team/TeamRow", () => ({ TeamRow: jest.fn() }));
jest.mock("@/hooks/teams/use-team", () => ({
  useSendInvitationMutation: () => ({}),
  useRevokeInvitationMutation: () => ({}),
}));
jest.useFakeTimers();

it.each([
  ["operator", "staff", ["Send again", "Revoke invitation"]],
  ["admin", "owner", ["Send again", "Revoke invitation"]],
  ["admin", "staff", ["Revoke invitation"]],
])(
  "offers an %s only the actions that keep an invitation's %s role",
  (userRole, role, expectedTitles) => {
    startSession({ token: "token", user: { id: "user", role: userRole } });
    const invitation = { role, email: "eva@decivino.test", expiresAt: "2027-01-01T00:00:00Z" };

    render(
      <I18nextProvider i18n={i18n}>
        <SentInvitationRow canManage invitation={invitation} />
      </I18nextProvider>,
    );

    const [{ actions }] = TeamRow.mock.lastCall;
    expect(actions.filter(Boolean).map(({ title }) => title)).toEqual(expectedTitles);
  },
);
