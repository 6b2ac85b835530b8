import type { Team, TeamMember } from "@decivino/validators";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { WriteButton } from "@/components/kit/controls/WriteButton";
import { ScreenFooter } from "@/components/kit/layout/ScreenFooter";
import { ScrollContent } from "@/components/kit/layout/ScrollContent";
import { Section } from "@/components/kit/layout/Section";
import { RowGroup } from "@/components/kit/primitives/RowGroup";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { Notice } from "@/components/kit/status/Notice";
import { useCurrentUser } from "@/stores/session-store";
import { InvitationSheet } from "./InvitationSheet";
import { LeaveTeamButton } from "./LeaveTeamButton";
import { RemoveMemberSheet } from "./RemoveMemberSheet";
import { SentInvitationRow } from "./SentInvitationRow";
import { TeamRow } from "./TeamRow";

type TeamOverviewProps = { venueId: string; team: Team };

export function TeamOverview({ venueId, team }: TeamOverviewProps): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const [isInviting, setIsInviting] = useState(false);
  const [memberToRemove, setMemberToRemove] = useState<TeamMember | null>(null);
  const { members, invitations } = team;
  const ownRole = members.find(({ id }) => id === user?.id)?.role;
  const ownerCount = members.filter(({ role }) => role === "owner").length;
  const isAdmin = user?.role === "admin";
  const canManage = isAdmin || ownRole === "owner";

  function renderMember(member: TeamMember): ReactElement {
    const { id, displayName, email, role } = member;
    const roleName = t(`team.role.${role}`);
    const isSelf = id === user?.id;
    return (
      <TeamRow
        key={id}
        title={displayName ?? email}
        details={[displayName && email, isSelf ? t("team.ownRole", { roleName }) : roleName]}
        actions={[
          canManage &&
            !isSelf && {
              icon: "account-remove-outline",
              title: t("team.removal.action"),
              isDestructive: true,
              onPress: () => setMemberToRemove(member),
            },
        ]}
      />
    );
  }

  return (
    <>
      <ScrollContent>
        <SecondaryText>{t("team.introduction")}</SecondaryText>
        {ownerCount === 0 && <Notice tone="warning" message={t("team.noOwner")} />}
        {members.length > 0 && <RowGroup>{members.map(renderMember)}</RowGroup>}
        {invitations.length > 0 && (
          <Section title={t("team.invitations")}>
            <RowGroup>
              {invitations.map((invitation) => (
                <SentInvitationRow
                  key={invitation.id}
                  invitation={invitation}
                  canManage={canManage}
                />
              ))}
            </RowGroup>
          </Section>
        )}
        {ownRole && (
          <LeaveTeamButton
            venueId={venueId}
            isLastOwner={ownRole === "owner" && ownerCount === 1}
          />
        )}
      </ScrollContent>
      {canManage && (
        <ScreenFooter>
          <WriteButton
            icon="plus"
            label={t(`team.invite.action.${isAdmin ? "owner" : "staff"}`)}
            onPress={() => setIsInviting(true)}
          />
        </ScreenFooter>
      )}
      {isInviting && <InvitationSheet venueId={venueId} onDismiss={() => setIsInviting(false)} />}
      {memberToRemove && (
        <RemoveMemberSheet
          venueId={venueId}
          member={memberToRemove}
          onDismiss={() => setMemberToRemove(null)}
        />
      )}
    </>
  );
}
