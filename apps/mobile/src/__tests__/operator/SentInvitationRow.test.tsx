import { render } from "@testing-library/react-native";
import { I18nextProvider } from "react-i18next";
import { SentInvitationRow } from "@/components/team/SentInvitationRow";
import { TeamRow } from "@/components/team/TeamRow";
import { i18n } from "@/runtime/i18n";

const mockSendInvitation = jest.fn();
jest.mock("@/components/team/TeamRow", () => ({ TeamRow: jest.fn() }));
jest.mock("@/hooks/teams/use-team", () => ({
  useSendInvitationMutation: () => ({ mutate: mockSendInvitation }),
  useRevokeInvitationMutation: () => ({}),
}));
jest.useFakeTimers();

it.each(["staff", "owner"])("sends an invitation again with its %s role", (role) => {
  const email = "eva@decivino.test";
  render(
    <I18nextProvider i18n={i18n}>
      <SentInvitationRow
        canManage
        invitation={{ role, email, expiresAt: "2027-01-01T00:00:00Z" }}
      />
    </I18nextProvider>,
  );

  const [{ actions }] = TeamRow.mock.lastCall;
  actions.find(({ title }) => title === "Send again").onPress();

  expect(mockSendInvitation).toHaveBeenLastCalledWith({ email, maxRole: role });
});
