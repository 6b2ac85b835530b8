import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { SurfaceCard } from "@/components/kit/primitives/SurfaceCard";
import { SPACING } from "@/lib/theme";

type RowMessageCardProps = { location: string; message: string };

export function RowMessageCard({ location, message }: RowMessageCardProps): ReactElement {
  return (
    <SurfaceCard style={styles.card}>
      <Text variant="titleSmall">{location}</Text>
      <SecondaryText>{message}</SecondaryText>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.xs, paddingVertical: SPACING.md } });
