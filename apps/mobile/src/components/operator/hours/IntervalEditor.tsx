import { findContainingInterval, type OpeningInterval } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { InputRow } from "@/components/form/InputRow";
import { TimeInput } from "@/components/form/TimeInput";
import { SecondaryText } from "@/components/SecondaryText";
import type { TimeRange } from "@/lib/operator/hours-form";
import { SPACING } from "@/lib/theme";
import { OverlapError } from "./OverlapError";

type IntervalEditorProps = {
  hours: OpeningInterval[];
  interval: OpeningInterval;
  onChange: (range: TimeRange) => void;
  onRemove: () => void;
};

export function IntervalEditor({
  hours,
  interval,
  onChange,
  onRemove,
}: IntervalEditorProps): ReactElement {
  const { t } = useTranslation();
  const { opens, closes } = interval;

  return (
    <View style={styles.editor}>
      <InputRow
        removal={{ label: t("operator.hours.remove", { opens, closes }), onPress: onRemove }}
      >
        <TimeInput
          label={t("operator.hours.opens")}
          time={opens}
          hasError={findContainingInterval(hours, interval) !== undefined}
          onChange={(time) => onChange({ opens: time, closes })}
        />
        <TimeInput
          label={t("operator.hours.closes")}
          time={closes}
          onChange={(time) => onChange({ opens, closes: time })}
        />
      </InputRow>
      {closes === opens && (
        <SecondaryText variant="bodySmall">{t("operator.hours.allDay")}</SecondaryText>
      )}
      {closes < opens && closes !== "00:00" && (
        <SecondaryText variant="bodySmall">{t("operator.hours.overnight")}</SecondaryText>
      )}
      <OverlapError hours={hours} interval={interval} />
    </View>
  );
}

const styles = StyleSheet.create({ editor: { gap: SPACING.xs } });
