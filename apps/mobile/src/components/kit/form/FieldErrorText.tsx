import type { ReactElement } from "react";
import { Text } from "react-native-paper";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useColors } from "@/hooks/use-colors";

type FieldErrorTextProps = { text: string | undefined };

export function FieldErrorText({ text }: FieldErrorTextProps): ReactElement | null {
  const colors = useColors();
  useAnnouncement(text);
  if (text === undefined) return null;

  return (
    <Text role="alert" aria-live="polite" variant="bodySmall" style={{ color: colors.error }}>
      {text}
    </Text>
  );
}
