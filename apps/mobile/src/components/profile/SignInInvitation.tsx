import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { WriteButton } from "@/components/kit/controls/WriteButton";
import { Logo } from "@/components/kit/primitives/Logo";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { SurfaceCard } from "@/components/kit/primitives/SurfaceCard";
import { SPACING } from "@/lib/theme";
import { promptSignIn } from "@/stores/sign-in-prompt-store";

export function SignInInvitation(): ReactElement {
  const { t } = useTranslation();

  return (
    <SurfaceCard>
      <View style={styles.row}>
        <View style={styles.texts}>
          <Text role="heading" variant="titleLarge">
            {t("profile.invitation.title")}
          </Text>
          <SecondaryText>{t("profile.invitation.message")}</SecondaryText>
        </View>
        <Logo size={64} />
      </View>
      <WriteButton label={t("common.signIn")} onPress={() => void promptSignIn()} />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm, marginBottom: SPACING.xs },
  texts: { flex: 1, gap: SPACING.xs },
});
