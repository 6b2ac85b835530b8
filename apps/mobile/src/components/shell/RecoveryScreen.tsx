import type { ErrorBoundaryProps } from "expo-router";
import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ActionButton } from "@/components/kit/controls/ActionButton";
import { StatusMessage } from "@/components/kit/status/StatusMessage";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { useColors } from "@/hooks/use-colors";

/** Replaces the app after a render error, and reports that error. */
export function RecoveryScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { crashReporter } = useAppRuntime();

  useEffect(() => crashReporter.reportError(error), [crashReporter, error]);

  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <StatusMessage
        icon="glass-fragile"
        title={t("common.recovery.title")}
        message={t("common.recovery.message")}
      >
        <ActionButton label={t("common.retry")} onPress={() => void retry()} />
      </StatusMessage>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
