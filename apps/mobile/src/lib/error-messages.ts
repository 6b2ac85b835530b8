import { BackendError, isUnavailableError } from "@decivino/common";
import type { TFunction } from "i18next";

/** Returns the text that the user sees for `error`. The backend's technical message is never shown. */
export function translateError(error: unknown, t: TFunction): string {
  if (isUnavailableError(error)) return t("errors.service_unavailable");
  if (!(error instanceof BackendError) || !error.code) return t("errors.internal_error");
  if (error.code !== "rate_limited" || error.retryAfterSeconds === undefined)
    return t(`errors.${error.code}`);

  const minuteCount = Math.ceil(error.retryAfterSeconds / 60);
  return minuteCount <= 60
    ? t("errors.retryInMinutes", { count: minuteCount })
    : t("errors.retryInHours", { count: Math.ceil(minuteCount / 60) });
}
