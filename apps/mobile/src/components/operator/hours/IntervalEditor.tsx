import { findContainingInterval, type OpeningInterval } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { FieldErrorText } from "@/components/kit/form/FieldErrorText";
import { InputRow } from "@/components/kit/form/InputRow";
import { TimeInput } from "@/components/kit/form/TimeInput";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { isValidRange, type TimeRange } from "@/lib/operator/hours-form";
import { SPACING } from "@/lib/theme";
import { isValidTime } from "@/lib/time/time-of-day";
import { OverlapError } from "./OverlapError";

type IntervalEditorProps = {
  hours: OpeningInterval[];
  interval: OpeningInterval;
  /** False while typing, when a time is briefly incomplete. */
  showsTimeErrors: boolean;
  onChange: (range: TimeRange) => void;
  onRemove: () => void;
};

export function IntervalEditor({
  hours,
  interval,
  showsTimeErrors,
  onChange,
  onRemove,
}: IntervalEditorProps): ReactElement {
  const { t } = useTranslation();
  const { opens, closes } = interval;
  const isValid = isValidRange(interval);
  const hasOverlap = isValid && findContainingInterval(hours, interval) !== undefined;

  return (
    <View style={styles.editor}>
      <InputRow
        removal={{ label: t("operator.hours.remove", { opens, closes }), onPress: onRemove }}
      >
        <TimeInput
          label={t("operator.hours.opens")}
          time={opens}
          hasError={hasOverlap || (showsTimeErrors && !isValidTime(opens))}
          onChange={(time) => onChange({ opens: time, closes })}
        />
        <TimeInput
          label={t("operator.hours.closes")}
          time={closes}
          hasError={showsTimeErrors && !isValidTime(closes)}
          onChange={(time) => onChange({ opens, closes: time })}
        />
      </InputRow>
      {isValid && closes === opens && (
        <SecondaryText variant="bodySmall">{t("operator.hours.allDay")}</SecondaryText>
      )}
      {isValid && closes < opens && closes !== "00:00" && (
        <SecondaryText variant="bodySmall">{t("operator.hours.overnight")}</SecondaryText>
      )}
      {hasOverlap && <OverlapError hours={hours} interval={interval} />}
      {showsTimeErrors && !isValid && <FieldErrorText text={t("validation.reason.invalid_time")} />}
    </View>
  );
}

const styles = StyleSheet.create({ editor: { gap: SPACING.xs } });
