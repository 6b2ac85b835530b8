import { formatMoney, formatVolume, listPours } from "@decivino/common";
import type { OperatorVenue, Wine } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "@/components/kit/controls/ActionButton";
import { Notice } from "@/components/kit/status/Notice";
import { useWineDeletion } from "@/hooks/operator/use-wine-mutations";
import { useIsOffline } from "@/stores/connectivity-store";
import { useLanguage } from "@/stores/preferences-store";
import { useWineForm } from "./use-wine-form";
import { WineFormFields } from "./WineFormFields";

type WineFormProps = {
  venue: OperatorVenue;
  /** Undefined for a new wine. */
  wine?: Wine;
};

export function WineForm({ venue, wine }: WineFormProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isOffline = useIsOffline();
  const { form, mutation, conflictingWine } = useWineForm(venue, wine);
  const deletion = useWineDeletion();

  return (
    <form.AppForm>
      <form.FormBody mutation={deletion.mutation.isSuccess ? deletion.mutation : mutation}>
        <WineFormFields form={form}>
          {conflictingWine && (
            <Notice
              message={t("operator.conflictingValue", {
                value: listPours(conflictingWine)
                  .map(
                    ({ glassMl, priceMinor }) =>
                      `${formatVolume(glassMl)} · ${formatMoney(priceMinor, conflictingWine.currency, language)}`,
                  )
                  .join("\n"),
              })}
            />
          )}
        </WineFormFields>
        {wine && (
          <ActionButton
            mode="outlined"
            isDestructive
            label={t("operator.wineDeletion.action")}
            isPending={deletion.mutation.isPending}
            disabled={isOffline}
            onPress={() => deletion.confirmDeletion(wine)}
          />
        )}
      </form.FormBody>
    </form.AppForm>
  );
}
