import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { SPACING } from "@/lib/theme";

type ListNoteProps = { message: string };

export function ListNote({ message }: ListNoteProps): ReactElement {
  return (
    <SecondaryText variant="bodySmall" style={styles.note}>
      {message}
    </SecondaryText>
  );
}

const styles = StyleSheet.create({ note: { paddingBottom: SPACING.md } });
