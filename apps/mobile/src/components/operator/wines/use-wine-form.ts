import { formatWineTitle, hasErrorCode } from "@decivino/common";
import type { OperatorVenue, Wine } from "@decivino/validators";
import { revalidateLogic } from "@tanstack/react-form";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAppForm } from "@/components/kit/form/use-app-form";
import { useSaveWineMutation } from "@/hooks/operator/use-wine-mutations";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { pickEditedFields } from "@/lib/form/edited-fields";
import {
  convertToWineFormValues,
  createWineFormValues,
  findDuplicateWine,
  hasNewFreePour,
  mergeStoredPours,
  wineFormSchema,
} from "@/lib/operator/wine-form";
import { requestConfirmation } from "@/stores/confirmation-store";
import { useLanguage } from "@/stores/preferences-store";
import type { PourFields } from "./PourFields";

const STANDARD_POUR_FIELDS = ["glassMl", "priceMinor"] as const;

type WineFormState = {
  form: Parameters<typeof PourFields>[0]["form"];
  mutation: ReturnType<typeof useSaveWineMutation>;
  /** The wine as another operator saved it, once a save has conflicted with that edit. */
  conflictingWine: Wine | undefined;
};

/** Creates a wine when `wine` is undefined. */
export function useWineForm(venue: OperatorVenue, wine: Wine | undefined): WineFormState {
  const { t } = useTranslation();
  const language = useLanguage();
  const { backendClient } = useAppRuntime();
  const mutation = useSaveWineMutation(venue.id, wine?.id);
  const [conflictingWine, setConflictingWine] = useState<Wine>();
  // A wine whose creation went unanswered joins `venue.wines`, but is no duplicate of itself.
  const [listedWines] = useState(venue.wines);

  const form = useAppForm({
    defaultValues: wine ? convertToWineFormValues(wine, language) : createWineFormValues(venue),
    validationLogic: revalidateLogic(),
    validators: { onDynamic: wineFormSchema },
    onSubmit({ value, formApi }) {
      const fields = wineFormSchema.parse(value);
      const editedFields = pickEditedFields(formApi.state, fields, {
        glassMl: STANDARD_POUR_FIELDS,
        priceMinor: STANDARD_POUR_FIELDS,
        previousPour: STANDARD_POUR_FIELDS,
        previousExtraPours: ["extraPours"],
      });

      async function recoverFromConflict(error: Error): Promise<void> {
        if (!wine || !hasErrorCode(error, "edit_conflict")) return;
        const storedWine = await backendClient.operatorWines.getWine(wine.id).catch(() => null);
        // Otherwise the next save conflicts again and repeats this.
        if (!storedWine || formApi.state.values !== value) return;
        const values = mergeStoredPours(fields, storedWine, language);
        for (const name of [
          ...STANDARD_POUR_FIELDS,
          "extraPours",
          "previousPour",
          "previousExtraPours",
        ] as const)
          formApi.setFieldValue(name, values[name]);
        setConflictingWine(storedWine);
      }

      const saveWine = (): void =>
        mutation.mutate(
          { fields, editedFields },
          { onError: (error) => void recoverFromConflict(error) },
        );
      const duplicate = findDuplicateWine(fields, wine, listedWines);
      const warnings = [
        duplicate &&
          t(`operator.wineForm.${duplicate.active ? "duplicate" : "inactiveDuplicate"}`, {
            name: formatWineTitle(duplicate, t),
          }),
        hasNewFreePour(fields, wine) && t("operator.wineForm.zeroPrice"),
      ].filter(Boolean);
      if (warnings.length === 0) return saveWine();
      requestConfirmation({
        title: t("operator.wineForm.warningTitle"),
        message: warnings.join("\n\n"),
        confirmLabel: t("operator.wineForm.saveAnyway"),
        onConfirm: saveWine,
      });
    },
  });

  return { form, mutation, conflictingWine };
}
