import { formatVolume, formatWineTitle, hasErrorCode } from "@decivino/common";
import type { OperatorVenue, Wine } from "@decivino/validators";
import { useField } from "@tanstack/react-form";
import { useEffect, useId, useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import { useWineForm } from "@/components/operator/wines/use-wine-form";
import { OPERATOR_KEY_PREFIX } from "@/hooks/operator/use-operator-venue";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { useUnsavedInput } from "@/hooks/use-unsaved-input";
import { translateError } from "@/lib/error-messages";
import { translateIssue } from "@/lib/form/validation-messages";
import { useIsOffline } from "@/stores/connectivity-store";
import { showToast } from "@/stores/toast-store";

type PriceInputProps = {
  venue: OperatorVenue;
  wine: Wine;
  glassMl: number;
  fieldName: "priceMinor" | `extraPours[${number}].priceMinor`;
};

/** One field of the wine's form. Enter or leaving the field saves it, and Escape restores it. */
export function PriceInput({ venue, wine, glassMl, fieldName }: PriceInputProps): ReactElement {
  const { t } = useTranslation();
  const { queryClient } = useAppRuntime();
  const errorId = useId();
  const isOffline = useIsOffline();
  const hasNewTextRef = useRef(false);
  const { form, mutation } = useWineForm(venue, wine);
  const field = useField({ form, name: fieldName });
  const { isDefaultValue, errors } = field.state.meta;
  const issue = errors[0] as z.core.$ZodIssue | undefined;
  const failureText = hasErrorCode(mutation.error, "edit_conflict")
    ? t("browser.wines.conflict")
    : mutation.error && translateError(mutation.error, t);
  const errorText = issue ? translateIssue(issue, t) : failureText;
  const volume = formatVolume(glassMl);
  useUnsavedInput(!isDefaultValue && !mutation.isPending);

  useEffect(() => {
    if (mutation.data) form.reset();
  }, [mutation.data, form]);

  useEffect(() => {
    if (!failureText) return;
    // Leaving the field can also scroll its row out of view, or leave the screen.
    showToast(`${wine.name}: ${failureText}`);
    void queryClient.invalidateQueries({ queryKey: OPERATOR_KEY_PREFIX });
  }, [failureText, wine.name, queryClient]);

  function restorePrice(): void {
    form.reset();
    mutation.reset();
  }

  function savePrice(): void {
    hasNewTextRef.current = false;
    if (isDefaultValue) restorePrice();
    else if (!mutation.isPending) void form.handleSubmit();
  }

  return (
    <div className="price">
      <label className={isDefaultValue ? undefined : "edited"}>
        <small>{volume}</small>
        <small>{wine.currency}</small>
        <input
          inputMode="decimal"
          aria-label={t("browser.wines.price", { name: formatWineTitle(wine, t), volume })}
          aria-invalid={Boolean(errorText)}
          aria-describedby={errorText ? errorId : undefined}
          readOnly={isOffline || mutation.isPending}
          value={field.state.value}
          onFocus={({ target }) => target.select()}
          onChange={({ target }) => {
            hasNewTextRef.current = true;
            field.handleChange(target.value);
          }}
          onBlur={() => hasNewTextRef.current && savePrice()}
          onKeyDown={({ key }) => {
            if (key === "Enter") savePrice();
            if (key === "Escape") restorePrice();
          }}
        />
      </label>
      {errorText && (
        <small id={errorId} role="alert">
          {errorText}
        </small>
      )}
    </div>
  );
}
