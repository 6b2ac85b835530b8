import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BlockedAuthorList } from "@/components/profile/BlockedAuthorList";
import { ProtectedScreen } from "@/components/ProtectedScreen";

export default function BlockedAuthorsScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <ProtectedScreen title={t("profile.blocked.title")}>
      <BlockedAuthorList />
    </ProtectedScreen>
  );
}
