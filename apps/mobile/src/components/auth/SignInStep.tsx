import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { ScrollContent } from "@/components/kit/layout/ScrollContent";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { SPACING } from "@/lib/theme";

type SignInStepProps = { title: string; message: string; footer: ReactNode; children: ReactNode };

export function SignInStep({ title, message, footer, children }: SignInStepProps): ReactElement {
  return (
    <ScrollContent footer={footer}>
      <View style={styles.introduction}>
        <Text role="heading" variant="headlineSmall" style={styles.centered}>
          {title}
        </Text>
        <SecondaryText variant="bodyLarge" style={styles.centered}>
          {message}
        </SecondaryText>
      </View>
      {children}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING.sm },
  centered: { textAlign: "center" },
});
