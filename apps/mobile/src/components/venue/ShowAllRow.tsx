import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { ActionButton } from "@/components/kit/controls/ActionButton";

type ShowAllRowProps = { label: string; href: string };

/** The last row of a shortened list, which opens the whole list. */
export function ShowAllRow({ label, href }: ShowAllRowProps): ReactElement {
  return (
    <ActionButton mode="text" label={label} onPress={() => router.push(href)} style={styles.row} />
  );
}

const styles = StyleSheet.create({ row: { minHeight: 52, borderRadius: 0 } });
