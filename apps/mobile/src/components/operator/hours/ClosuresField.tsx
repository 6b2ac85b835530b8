import { LIMITS, type ClosedDateRange } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "@/components/kit/controls/ActionButton";
import { DateInput } from "@/components/kit/form/DateInput";
import { InputRow } from "@/components/kit/form/InputRow";
import { Section } from "@/components/kit/layout/Section";
import { useBoundField } from "@/hooks/use-bound-field";

type ClosuresFieldProps = { today: string };

export function ClosuresField({ today }: ClosuresFieldProps): ReactElement {
  const { t } = useTranslation();
  const { value: closures, setValue } = useBoundField<ClosedDateRange[]>();

  function updateClosure(index: number, startDate: string, endDate: string): void {
    const closure = { startDate, endDate: endDate < startDate ? startDate : endDate };
    setValue(closures.map((other, otherIndex) => (otherIndex === index ? closure : other)));
  }

  return (
    <Section title={t("operator.closures.title")} description={t("operator.closures.hint")}>
      {closures.map(({ startDate, endDate }, index) => (
        <InputRow
          key={index}
          removal={{
            label: t("operator.closures.remove", { number: index + 1 }),
            onPress: () => setValue(closures.filter((_, otherIndex) => otherIndex !== index)),
          }}
        >
          <DateInput
            label={t("operator.closures.startDate")}
            date={startDate}
            minDate={today}
            onChange={(date) => updateClosure(index, date, endDate)}
          />
          <DateInput
            label={t("operator.closures.endDate")}
            date={endDate}
            minDate={startDate}
            onChange={(date) => updateClosure(index, startDate, date)}
          />
        </InputRow>
      ))}
      {closures.length < LIMITS.closedDateRangeCount && (
        <ActionButton
          mode="tonal"
          icon="plus"
          label={t("operator.closures.add")}
          onPress={() => setValue([...closures, { startDate: today, endDate: today }])}
        />
      )}
    </Section>
  );
}
