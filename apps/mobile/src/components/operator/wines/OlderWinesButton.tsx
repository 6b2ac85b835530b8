import type { Wine } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "@/components/kit/controls/ActionButton";
import type { PagedQuery } from "@/runtime/query-cache/paged-query";

type OlderWinesButtonProps = { query: PagedQuery<Wine> };

export function OlderWinesButton({ query }: OlderWinesButtonProps): ReactElement | null {
  const { t } = useTranslation();
  if (!query.hasNextPage && !query.isError) return null;

  return (
    <ActionButton
      mode="text"
      label={t("operator.wines.showOlder")}
      isPending={query.isFetching}
      onPress={() => void query.fetchNextPage()}
    />
  );
}
