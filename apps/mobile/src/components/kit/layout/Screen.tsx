import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useColors } from "@/hooks/use-colors";
import { TopBar, type TopBarProps } from "./TopBar";

type ScreenProps = TopBarProps & {
  children: ReactNode;
};

export function Screen({ children, ...topBarProps }: ScreenProps): ReactElement {
  const colors = useColors();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <TopBar {...topBarProps} />
      <View style={styles.fill}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
