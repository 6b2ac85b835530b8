import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { ActionButton } from "@/components/kit/controls/ActionButton";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { Notice } from "@/components/kit/status/Notice";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { LIMITED_FONT_SCALE, SPACING } from "@/lib/theme";
import { MapIllustration } from "./MapIllustration";
import { OnboardingStep } from "./OnboardingStep";

type LocationStepProps = { onComplete: () => void };

export function LocationStep({ onComplete }: LocationStepProps): ReactElement {
  const { t } = useTranslation();
  const { location } = useAppRuntime();

  return (
    <OnboardingStep
      illustration={<MapIllustration />}
      footer={
        // App Review requires one neutral button: the user allows or declines in the system prompt.
        <ActionButton
          label={t("onboarding.location.continue")}
          onPress={() => void location.requestPermission().finally(onComplete)}
        />
      }
    >
      <View style={styles.introduction}>
        <Text role="heading" variant="headlineMedium" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
          {t("onboarding.location.title")}
        </Text>
        <SecondaryText variant="bodyLarge">{t("onboarding.location.message")}</SecondaryText>
      </View>
      <Notice icon="shield-check-outline" message={t("onboarding.location.privacy")} />
    </OnboardingStep>
  );
}

const styles = StyleSheet.create({ introduction: { gap: SPACING.sm } });
