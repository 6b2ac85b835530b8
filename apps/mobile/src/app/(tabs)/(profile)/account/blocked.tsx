import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ProtectedScreen } from "@/components/kit/layout/ProtectedScreen";
import { BlockedAuthorList } from "@/components/profile/BlockedAuthorList";

export default function BlockedAuthorsScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <ProtectedScreen title={t("profile.blocked.title")}>
      <BlockedAuthorList />
    </ProtectedScreen>
  );
}
