import { limitLineBreaks } from "@decivino/validators";
import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native-paper";

type UserTextProps = Pick<TextProps<never>, "variant" | "selectable"> & {
  text: string;
  /** The length limit of the text's field, which determines how many line breaks are kept. */
  maxLength?: number;
};

/** Multiline text that a user wrote, with a bounded height. Renders nothing when it is empty. */
export function UserText({ text, maxLength, ...textProps }: UserTextProps): ReactElement | null {
  if (text === "") return null;
  return (
    <Text variant="bodyLarge" {...textProps}>
      {limitLineBreaks(text, maxLength)}
    </Text>
  );
}
