import type { Wine } from "@decivino/validators";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "@/components/kit/controls/ActionButton";
import { IconAction } from "@/components/kit/controls/IconAction";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { useIsOffline } from "@/stores/connectivity-store";

type SelectionActionsProps = { wines: Wine[]; onClear: () => void };

export function SelectionActions({ wines, onClear }: SelectionActionsProps): ReactElement {
  const { t } = useTranslation();
  const { backendClient, queryClient } = useAppRuntime();
  const isOffline = useIsOffline();
  const listChangedWines = (active: boolean): Wine[] =>
    wines.filter((wine) => wine.active !== active);

  // After a failure the selection stays, and a second attempt sends only the remaining wines.
  const { mutate, isPending, variables } = useMutation({
    meta: { hasOwnInvalidation: true },
    async mutationFn(active: boolean) {
      for (const { id } of listChangedWines(active))
        await backendClient.operator.updateWine(id, { active });
    },
    onSettled: () => queryClient.invalidateQueries(),
  });

  return (
    <div className="selection-actions">
      <span role="status">{t("browser.wines.selectedCount", { wineCount: wines.length })}</span>
      {[true, false].map((active) => (
        <ActionButton
          key={String(active)}
          mode="tonal"
          label={t(active ? "browser.wines.activate" : "browser.wines.deactivate")}
          isPending={isPending && variables === active}
          disabled={isOffline || isPending || listChangedWines(active).length === 0}
          onPress={() => mutate(active, { onSuccess: onClear })}
        />
      ))}
      <IconAction icon="close" label={t("browser.wines.clearSelection")} onPress={onClear} />
    </div>
  );
}
