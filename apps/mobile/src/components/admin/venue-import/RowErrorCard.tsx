import type { AppMessages } from "@decivino/locales";
import type { ImportError } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { QuoteBlock } from "@/components/kit/primitives/QuoteBlock";
import { SurfaceCard } from "@/components/kit/primitives/SurfaceCard";
import { Tag } from "@/components/kit/status/Tag";

type ErrorKey = keyof AppMessages["venueImport"]["error"];

type RowErrorCardProps = { error: ImportError };

export function RowErrorCard({
  error: { row, column, code, value },
}: RowErrorCardProps): ReactElement {
  const { t } = useTranslation();
  const location = [t("venueImport.row", { row }), column].filter(Boolean).join(" · ");

  return (
    <SurfaceCard>
      <Tag tone="negative" icon="alert-circle-outline" label={location} />
      <Text variant="bodyMedium">
        {t([`venueImport.error.${code as ErrorKey}`, "venueImport.error.invalid_value"])}
      </Text>
      {value !== "" && <QuoteBlock caption={t("venueImport.cellValue")} text={value} />}
    </SurfaceCard>
  );
}
