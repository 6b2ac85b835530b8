import { formatAmount } from "@decivino/common";
import type { Currency, DraftRow, Language, WineColour } from "@decivino/validators";
import { revalidateLogic } from "@tanstack/react-form";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useAppForm } from "@/components/kit/form/use-app-form";
import { WineFormFields } from "@/components/operator/wines/WineFormFields";
import { EMPTY_WINE, wineFormSchema, type WineFormValues } from "@/lib/operator/wine-form";
import { RADIUS } from "@/lib/theme";
import type { ReviewRow } from "@/lib/wine-import/review";
import { useLanguage } from "@/stores/preferences-store";
import { editDraftRows } from "@/stores/wine-import-store";
import { LOCAL_SUBMISSION } from "./local-submission";
import { SourceText } from "./SourceText";

/** An unknown colour or currency stays `null`, so that the form requires a choice. */
function convertToFormValues(row: DraftRow, language: Language): WineFormValues {
  const [standardPour, ...extraPours] = row.pours.map(({ glassMl, priceMinor }) => ({
    glassMl: String(glassMl ?? ""),
    priceMinor: priceMinor === null ? "" : formatAmount(priceMinor, language),
  }));
  return {
    ...EMPTY_WINE,
    ...standardPour,
    extraPours,
    name: row.name ?? "",
    producer: row.producer ?? "",
    vintage: String(row.vintage ?? ""),
    designation: row.designation ?? "",
    colour: row.colour as WineColour,
    sparkling: row.sparkling ?? false,
    sweetness: row.sweetness,
    country: row.country,
    region: row.region ?? "",
    tags: row.tags,
    description: row.description ?? "",
    currency: row.currency as Currency,
  };
}

type DraftRowSheetProps = { venueId: string; row: ReviewRow; onDismiss: () => void };

export function DraftRowSheet({ venueId, row, onDismiss }: DraftRowSheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const form = useAppForm({
    defaultValues: convertToFormValues(row, language),
    validationLogic: revalidateLogic(),
    validators: { onDynamic: wineFormSchema },
    onSubmit({ value }) {
      const { glassMl, priceMinor, extraPours, ...fields } = wineFormSchema.parse(value);
      const values: Partial<DraftRow> = {
        ...fields,
        pours: [{ glassMl, priceMinor }, ...extraPours],
      };
      const answeredFields = row.questions
        .map(({ field }) => field)
        .filter((field) => field !== "wineId");
      editDraftRows(venueId, [row], answeredFields, () => values);
      onDismiss();
    },
  });

  return (
    <form.AppForm>
      <form.FormSheet
        title={t("wineImport.row.editTitle")}
        submitLabel={t("wineImport.answer.done")}
        mutation={LOCAL_SUBMISSION}
        onDismiss={onDismiss}
      >
        <SourceText row={row} style={styles.source} />
        <WineFormFields form={form} />
      </form.FormSheet>
    </form.AppForm>
  );
}

const styles = StyleSheet.create({ source: { borderRadius: RADIUS.control } });
