import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MenuRow } from "@/components/kit/controls/MenuRow";
import { useServiceInfoQuery } from "@/hooks/legal/use-service-info-query";
import { useLinkActions } from "@/hooks/use-link-actions";

export function ContactRow(): ReactElement {
  const { t } = useTranslation();
  const { openUrl } = useLinkActions();
  const { data, isFetching, refetch } = useServiceInfoQuery();

  return (
    <MenuRow
      icon="email-outline"
      title={t("legal.writeToUs")}
      description={
        data?.contactEmail ?? t(isFetching ? "common.loading" : "legal.addressUnavailable")
      }
      onPress={() => (data ? openUrl(`mailto:${data.contactEmail}`) : void refetch())}
    />
  );
}
