import {
  LIMITS,
  RATING_CRITERIA,
  upsertVenueRatingSchema,
  type UpsertVenueRatingRequest,
  type VenueRating,
} from "@decivino/validators";
import { revalidateLogic } from "@tanstack/react-form";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppForm } from "@/components/kit/form/use-app-form";
import { SurfaceCard } from "@/components/kit/primitives/SurfaceCard";
import { useVenueRatingMutation } from "@/hooks/ratings/use-rating-mutations";
import { RatingTextField } from "./RatingTextField";

type VenueRatingFormProps = { venueId: string; storedRating: VenueRating | null };

export function VenueRatingForm({ venueId, storedRating }: VenueRatingFormProps): ReactElement {
  const { t } = useTranslation();
  const mutation = useVenueRatingMutation(venueId);
  const { wine = 0, service = 0, ambience = 0, value = 0 } = storedRating ?? {};
  const storedComment = storedRating?.comment ?? "";
  const defaultValues: UpsertVenueRatingRequest = {
    wine,
    service,
    ambience,
    value,
    comment: storedComment,
  };
  const form = useAppForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: upsertVenueRatingSchema },
    onSubmit: ({ value: { comment, ...scores } }) =>
      mutation.mutate({ ...scores, comment: comment === storedComment ? undefined : comment }),
  });

  return (
    <form.AppForm>
      <form.FormBody mutation={mutation}>
        <SurfaceCard>
          {RATING_CRITERIA.map((criterion) => (
            <form.AppField key={criterion} name={criterion}>
              {(field) => <field.StarField label={t(`vocabulary.criterion.${criterion}`)} />}
            </form.AppField>
          ))}
        </SurfaceCard>
        <form.AppField name="comment">
          {() => (
            <RatingTextField
              label={t("rating.comment")}
              characterLimit={LIMITS.commentLength}
              storedText={storedComment}
            />
          )}
        </form.AppField>
      </form.FormBody>
    </form.AppForm>
  );
}
