import { LIMITS, operatorReplySchema, type VenueRating } from "@decivino/validators";
import { revalidateLogic } from "@tanstack/react-form";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { WriteButton } from "@/components/kit/controls/WriteButton";
import { useAppForm } from "@/components/kit/form/use-app-form";
import { RatingCard } from "@/components/rating/RatingCard";
import { useDeleteReplyMutation, useSaveReplyMutation } from "@/hooks/operator/use-feedback";
import { requestConfirmation } from "@/stores/confirmation-store";

type ReplySheetProps = { rating: VenueRating; onDismiss: () => void };

export function ReplySheet({ rating, onDismiss }: ReplySheetProps): ReactElement {
  const { t } = useTranslation();
  const saveMutation = useSaveReplyMutation(rating.id);
  const deleteMutation = useDeleteReplyMutation(rating);
  const form = useAppForm({
    defaultValues: { reply: rating.operatorReply ?? "" },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: operatorReplySchema },
    onSubmit: ({ value }) => saveMutation.mutate(value.reply, { onSuccess: onDismiss }),
  });

  function requestDeletion(): void {
    requestConfirmation({
      title: t("operator.reply.deletion.title"),
      message: t("operator.reply.deletion.message"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
      onConfirm: () => deleteMutation.mutate(undefined, { onSuccess: onDismiss }),
    });
  }

  return (
    <form.AppForm>
      <form.FormSheet
        title={t("operator.reply.title")}
        submitLabel={t("operator.reply.publish")}
        mutation={saveMutation}
        onDismiss={onDismiss}
      >
        <RatingCard rating={{ ...rating, operatorReply: null }} />
        <form.AppField name="reply">
          {(field) => (
            <field.TextField
              label={t("operator.reply.text")}
              hint={t("operator.reply.hint")}
              characterLimit={LIMITS.commentLength}
              autoFocus={rating.operatorReply === null}
              multiline
            />
          )}
        </form.AppField>
        {rating.operatorReply !== null && (
          <WriteButton
            mode="text"
            label={t("operator.reply.deletion.action")}
            isDestructive
            isPending={deleteMutation.isPending}
            onPress={requestDeletion}
          />
        )}
      </form.FormSheet>
    </form.AppForm>
  );
}
