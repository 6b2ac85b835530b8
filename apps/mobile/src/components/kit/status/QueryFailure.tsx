import { BackendError, hasErrorCode, isUnavailableError } from "@decivino/common";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "@/components/kit/controls/ActionButton";
import { translateError } from "@/lib/error-messages";
import { NotFoundMessage } from "./NotFoundMessage";
import { StatusMessage } from "./StatusMessage";

type QueryFailureProps = { error: Error; onRetry: () => void };

export function QueryFailure({ error, onRetry }: QueryFailureProps): ReactElement {
  const { t } = useTranslation();
  const hasMalformedId = error instanceof BackendError && "id" in error.fields;
  if (hasMalformedId || hasErrorCode(error, "not_found")) return <NotFoundMessage />;

  return (
    <StatusMessage
      icon={isUnavailableError(error) ? "cloud-off-outline" : "alert-circle-outline"}
      title={t("common.loadFailed")}
      message={translateError(error, t)}
    >
      <ActionButton mode="tonal" icon="refresh" label={t("common.retry")} onPress={onRetry} />
    </StatusMessage>
  );
}
