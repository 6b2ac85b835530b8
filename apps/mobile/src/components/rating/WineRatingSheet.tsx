import { LIMITS, upsertWineRatingSchema, type UpsertWineRatingRequest } from "@decivino/validators";
import { revalidateLogic } from "@tanstack/react-form";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppForm } from "@/components/kit/form/use-app-form";
import { useOwnRatingQuery } from "@/hooks/ratings/use-own-rating-query";
import { useWineRatingMutation } from "@/hooks/ratings/use-rating-mutations";
import { RatingTextField } from "./RatingTextField";

type WineRatingSheetProps = { wineId: string; wineName: string; onDismiss: () => void };

/** Prefilled with the user's existing rating. The stars work before that has loaded. */
export function WineRatingSheet({
  wineId,
  wineName,
  onDismiss,
}: WineRatingSheetProps): ReactElement {
  const { t } = useTranslation();
  const { data: storedRating } = useOwnRatingQuery("wine", wineId);
  const mutation = useWineRatingMutation(wineId);
  const storedNote = storedRating?.note ?? "";
  const defaultValues: UpsertWineRatingRequest = {
    stars: storedRating?.stars ?? 0,
    note: storedNote,
  };
  const form = useAppForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: upsertWineRatingSchema },
    onSubmit: ({ value: { stars, note } }) =>
      mutation.mutate(
        { stars, note: note === storedNote ? undefined : note },
        { onSuccess: onDismiss },
      ),
  });

  return (
    <form.AppForm>
      <form.FormSheet title={wineName} mutation={mutation} onDismiss={onDismiss}>
        <form.AppField name="stars">
          {(field) => <field.StarField label={t("rating.ownRating")} />}
        </form.AppField>
        <form.AppField name="note">
          {() => (
            <RatingTextField
              label={t("rating.note")}
              characterLimit={LIMITS.wineNoteLength}
              storedText={storedNote}
              disabled={storedRating === undefined}
            />
          )}
        </form.AppField>
      </form.FormSheet>
    </form.AppForm>
  );
}
