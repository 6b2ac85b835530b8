import { LIMITS, type OperatorVenue } from "@decivino/validators";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ActionButton } from "@/components/kit/controls/ActionButton";
import { WriteButton } from "@/components/kit/controls/WriteButton";
import { ScreenFooter } from "@/components/kit/layout/ScreenFooter";
import { ScrollContent } from "@/components/kit/layout/ScrollContent";
import { Notice } from "@/components/kit/status/Notice";
import { StatusMessage } from "@/components/kit/status/StatusMessage";
import { SPACING } from "@/lib/theme";
import { useIsOffline } from "@/stores/connectivity-store";
import { WineSwitchList } from "./WineSwitchList";

type WineManagerProps = { venue: OperatorVenue; List?: typeof WineSwitchList };

export function WineManager({ venue, List = WineSwitchList }: WineManagerProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isFull = venue.activeWineCount >= LIMITS.winesPerVenue;

  return (
    <>
      {venue.wines.length > 0 ? (
        <List venue={venue} />
      ) : (
        <ScrollContent>
          <StatusMessage
            icon="glass-wine"
            title={t("operator.wines.empty.title")}
            message={t("operator.wines.empty.message")}
          />
        </ScrollContent>
      )}
      <ScreenFooter>
        {isFull && <Notice message={t("errors.wine_limit_reached")} />}
        <View style={styles.actions}>
          <ActionButton
            mode="outlined"
            icon="file-table-outline"
            label={t("operator.wines.import")}
            disabled={isOffline}
            onPress={() => router.push(`/operator/${venue.id}/wines/import`)}
          />
          <WriteButton
            icon="plus"
            label={t("operator.wines.add")}
            disabled={isFull}
            onPress={() => router.push(`/operator/${venue.id}/wines/new`)}
            style={styles.mainAction}
          />
        </View>
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", alignItems: "flex-start", gap: SPACING.sm },
  mainAction: { flex: 1 },
});
