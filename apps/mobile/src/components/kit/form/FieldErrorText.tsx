import { use, type ReactElement } from "react";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useColors } from "@/hooks/use-colors";
import { FieldScrollerContext } from "@/lib/form/field-scroller";

type FieldErrorTextProps = { text: string | undefined };

export function FieldErrorText({ text }: FieldErrorTextProps): ReactElement | null {
  const colors = useColors();
  const fieldScroller = use(FieldScrollerContext);
  useAnnouncement(text);
  if (text === undefined) return null;

  // React Native maps `aria-live` on `View`, but not on `Text`.
  return (
    <View ref={fieldScroller?.registerError} role="alert" aria-live="polite" collapsable={false}>
      <Text variant="bodySmall" style={{ color: colors.error }}>
        {text}
      </Text>
    </View>
  );
}
