import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AccessGuard } from "@/components/AccessGuard";
import { BlockedAuthorList } from "@/components/profile/BlockedAuthorList";
import { Screen } from "@/components/Screen";

export default function BlockedAuthorsScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <AccessGuard minimumRole="member">
      <Screen title={t("profile.blocked.title")}>
        <BlockedAuthorList />
      </Screen>
    </AccessGuard>
  );
}
