import type { TaskCounts, User } from "@decivino/validators";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MenuRow } from "@/components/kit/controls/MenuRow";
import { Section } from "@/components/kit/layout/Section";
import { RowGroup } from "@/components/kit/primitives/RowGroup";
import { Tag } from "@/components/kit/status/Tag";
import { useTaskCounts } from "@/hooks/teams/use-task-counts";
import { runMemberAction } from "@/runtime/member-action";

type VenueManagementSectionProps = { user: User | null };

export function VenueManagementSection({ user }: VenueManagementSectionProps): ReactElement {
  const { t } = useTranslation();
  const counts = useTaskCounts();

  function describeCount(name: keyof TaskCounts): {
    description?: string;
    trailing?: ReactElement;
  } {
    const count = counts?.[name];
    if (!count) return {};
    return {
      description: t(`team.counts.${name}`),
      trailing: <Tag tone="warning" label={String(count)} />,
    };
  }

  return (
    <Section title={t("profile.sections.venues")}>
      <RowGroup>
        {user && user.operatedVenueIds.length > 0 && (
          <MenuRow
            icon="storefront-outline"
            title={t("profile.operatorConsole")}
            {...describeCount("guestReportCount")}
            onPress={() => router.push("/operator")}
          />
        )}
        {user?.role === "admin" && (
          <MenuRow
            icon="shield-check-outline"
            title={t("profile.adminQueue")}
            {...describeCount("adminQueueCount")}
            onPress={() => router.push("/admin")}
          />
        )}
        <MenuRow
          icon="store-plus-outline"
          title={t("profile.listVenue")}
          onPress={() => runMemberAction(() => router.push("/claims/new"))}
        />
        {user && (
          <MenuRow
            icon="clipboard-text-clock-outline"
            title={t("profile.claims")}
            {...describeCount("pendingClaimCount")}
            onPress={() => router.push("/claims")}
          />
        )}
      </RowGroup>
    </Section>
  );
}
