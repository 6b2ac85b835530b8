import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { ReactElement, Ref } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/lib/theme";

function CardSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

function getItemId({ id }: { id: string }): string {
  return id;
}

/** A virtualized list with the screen's edge padding and a gap between cards. */
export function CardList<Item extends { id: string }>(
  listProps: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactElement {
  return (
    <FlashList
      keyExtractor={getItemId}
      ItemSeparatorComponent={CardSeparator}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      // By default an item inserted at the top stays scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xl,
  },
  separator: { height: SPACING.md },
});
