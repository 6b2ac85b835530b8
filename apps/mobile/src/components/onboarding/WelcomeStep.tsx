import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { ActionButton } from "@/components/kit/controls/ActionButton";
import { RadioChips } from "@/components/kit/controls/RadioChips";
import { Logo } from "@/components/kit/primitives/Logo";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { Notice } from "@/components/kit/status/Notice";
import { LANGUAGE_CHOICES } from "@/lib/languages";
import { SPACING } from "@/lib/theme";
import { setLanguage, useLanguage } from "@/stores/preferences-store";
import { BarIllustration } from "./BarIllustration";
import { OnboardingStep } from "./OnboardingStep";

type WelcomeStepProps = { onConfirmAge: () => void };

export function WelcomeStep({ onConfirmAge }: WelcomeStepProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();

  return (
    <OnboardingStep
      illustration={<BarIllustration />}
      footer={<ActionButton label={t("onboarding.confirmAge")} onPress={onConfirmAge} />}
    >
      <View style={styles.introduction}>
        <View style={styles.brand}>
          <Logo size={44} />
          <Text role="heading" variant="displaySmall" maxFontSizeMultiplier={1.3}>
            Decivino
          </Text>
        </View>
        <SecondaryText variant="bodyLarge">{t("vocabulary.tagline")}</SecondaryText>
      </View>
      <RadioChips
        layout="wrap"
        label={t("profile.language")}
        choices={LANGUAGE_CHOICES}
        selectedValue={language}
        onSelect={setLanguage}
      />
      <Notice icon="hand-heart-outline" message={t("vocabulary.responsibleDrinking")} />
    </OnboardingStep>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING.sm },
  // The negative margin cancels the blank edge of the logo.
  brand: { flexDirection: "row", alignItems: "center", marginLeft: -10 },
});
