import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { QueryBoundary } from "@/components/kit/status/QueryBoundary";
import { OperatorScreen } from "@/components/operator/OperatorScreen";
import { TeamOverview } from "@/components/team/TeamOverview";
import { useTeamQuery } from "@/hooks/teams/use-team";

export default function TeamScreen(): ReactElement {
  const { t } = useTranslation();
  const { venueId } = useLocalSearchParams<{ venueId: string }>();
  const teamQuery = useTeamQuery(venueId);

  return (
    <OperatorScreen title={t("team.title")}>
      <QueryBoundary query={teamQuery}>
        {(team) => <TeamOverview venueId={venueId} team={team} />}
      </QueryBoundary>
    </OperatorScreen>
  );
}
