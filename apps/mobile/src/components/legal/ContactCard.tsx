import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MenuRow } from "@/components/kit/controls/MenuRow";
import { RowGroup } from "@/components/kit/primitives/RowGroup";
import { useServiceInfoQuery } from "@/hooks/legal/use-service-info-query";
import { useLinkActions } from "@/hooks/use-link-actions";

export function ContactCard(): ReactElement {
  const { t } = useTranslation();
  const { openUrl } = useLinkActions();
  const { data, isFetching, refetch } = useServiceInfoQuery();

  return (
    <RowGroup>
      <MenuRow
        icon="email-outline"
        title={t("legal.writeToUs")}
        description={
          data?.contactEmail ?? t(isFetching ? "common.loading" : "legal.addressUnavailable")
        }
        onPress={() => (data ? openUrl(`mailto:${data.contactEmail}`) : void refetch())}
      />
    </RowGroup>
  );
}
