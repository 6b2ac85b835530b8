import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { MenuRow } from "@/components/kit/controls/MenuRow";
import { useExportDataMutation } from "@/hooks/account/use-account-data";
import { useColors } from "@/hooks/use-colors";
import { useIsOffline } from "@/stores/connectivity-store";

type ExportDataRowProps = { title: string };

export function ExportDataRow({ title }: ExportDataRowProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const isOffline = useIsOffline();
  const { mutate, isPending } = useExportDataMutation();

  return (
    <MenuRow
      icon="tray-arrow-down"
      title={title}
      description={isOffline ? t("common.unavailableOffline") : undefined}
      trailing={
        isPending && <ActivityIndicator aria-label={t("common.loading")} color={colors.primary} />
      }
      disabled={isOffline || isPending}
      onPress={mutate}
    />
  );
}
