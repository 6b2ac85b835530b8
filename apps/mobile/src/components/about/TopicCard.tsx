import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { SurfaceCard } from "@/components/kit/primitives/SurfaceCard";
import { LINE_COLOR } from "@/lib/illustration-style";
import { SPACING } from "@/lib/theme";

type TopicCardProps = {
  title: string;
  text: string;
  illustration?: ReactNode;
  /** Equal columns on the illustration's counter, each below one shape. */
  captions?: string[];
  children?: ReactNode;
};

export function TopicCard({
  title,
  text,
  illustration,
  captions,
  children,
}: TopicCardProps): ReactElement {
  return (
    <SurfaceCard isPadded={false}>
      {illustration !== undefined && (
        <View aria-hidden style={styles.figure}>
          <View style={StyleSheet.absoluteFill}>{illustration}</View>
          <View style={styles.captions}>
            {captions?.map((caption) => (
              <Text
                key={caption}
                variant="labelSmall"
                maxFontSizeMultiplier={1.2}
                style={styles.caption}
              >
                {caption}
              </Text>
            ))}
          </View>
        </View>
      )}
      <View style={styles.texts}>
        <Text role="heading" variant="titleLarge">
          {title}
        </Text>
        <SecondaryText variant="bodyLarge">{text}</SecondaryText>
        {children}
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  figure: { aspectRatio: 16 / 10, justifyContent: "flex-end" },
  captions: { height: "18%", flexDirection: "row", alignItems: "center" },
  caption: {
    flex: 1,
    paddingHorizontal: SPACING.xs,
    lineHeight: 13,
    textAlign: "center",
    color: LINE_COLOR,
  },
  texts: { gap: SPACING.sm, padding: SPACING.lg },
});
