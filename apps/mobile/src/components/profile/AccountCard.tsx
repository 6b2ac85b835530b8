import type { User } from "@decivino/validators";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Avatar, Text, TouchableRipple } from "react-native-paper";
import { Icon } from "@/components/kit/primitives/Icon";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { SurfaceCard } from "@/components/kit/primitives/SurfaceCard";
import { Notice } from "@/components/kit/status/Notice";
import { useColors } from "@/hooks/use-colors";
import { FONT_FAMILIES } from "@/lib/fonts";
import { SPACING } from "@/lib/theme";

type AccountCardProps = { user: User };

export function AccountCard({ user }: AccountCardProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const [initial = ""] = user.displayName ?? user.email;

  return (
    <>
      <SurfaceCard isPadded={false}>
        <TouchableRipple
          role="button"
          accessibilityHint={t("common.edit")}
          onPress={() => router.push("/account/name")}
        >
          <View style={styles.row}>
            <Avatar.Text
              aria-hidden
              size={56}
              label={initial.toUpperCase()}
              maxFontSizeMultiplier={1}
              labelStyle={[styles.initial, { color: colors.onPrimary }]}
            />
            <View style={styles.texts}>
              <Text variant="titleLarge">{user.displayName ?? t("profile.addName")}</Text>
              <SecondaryText numberOfLines={1}>{user.email}</SecondaryText>
            </View>
            <Icon source="pencil-outline" size={20} color={colors.outline} />
          </View>
        </TouchableRipple>
      </SurfaceCard>
      {user.suspended && <Notice tone="warning" message={t("errors.account_suspended")} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md, padding: SPACING.lg },
  initial: { fontFamily: FONT_FAMILIES.display },
  texts: { flex: 1 },
});
