import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { Logo } from "@/components/Logo";
import { ScreenFooter } from "@/components/ScreenFooter";
import { ScrollContent } from "@/components/ScrollContent";
import { SecondaryText } from "@/components/SecondaryText";
import { SPACING } from "@/lib/theme";

type SignInStepProps = { title: string; message: string; footer: ReactNode; children: ReactNode };

export function SignInStep({ title, message, footer, children }: SignInStepProps): ReactElement {
  return (
    <>
      <ScrollContent>
        <View style={styles.introduction}>
          <Logo size={56} />
          <Text role="heading" variant="headlineMedium" style={styles.centered}>
            {title}
          </Text>
          <SecondaryText variant="bodyLarge" style={styles.centered}>
            {message}
          </SecondaryText>
        </View>
        {children}
      </ScrollContent>
      <ScreenFooter>{footer}</ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: "center", gap: SPACING.sm, marginBottom: SPACING.sm },
  centered: { alignSelf: "stretch", textAlign: "center" },
});
