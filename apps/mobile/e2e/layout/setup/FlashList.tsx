import { createElement, isValidElement, useImperativeHandle } from "react";
import { ScrollView, View } from "react-native";

const MAX_ITEM_COUNT = 20;

function renderSlot(slot, props = {}) {
  return !slot || isValidElement(slot) ? slot : createElement(slot, props);
}

/** The host views of FlashList, whose own virtualization needs native measurements. */
export function FlashList({ ref, data, keyExtractor, renderItem, style, ...listProps }) {
  const { horizontal, contentContainerStyle, extraData } = listProps;
  const items = data?.slice(0, MAX_ITEM_COUNT) ?? [];
  useImperativeHandle(ref, () => ({
    scrollToIndex: jest.fn(),
    scrollToOffset: jest.fn(),
    scrollToTop: jest.fn(),
  }));

  return (
    <View style={[{ flex: horizontal ? undefined : 1, overflow: "hidden" }, style]}>
      <ScrollView horizontal={horizontal} contentContainerStyle={contentContainerStyle}>
        <View style={listProps.ListHeaderComponentStyle}>
          {renderSlot(listProps.ListHeaderComponent)}
        </View>
        {items.map((item, index) => (
          <View key={keyExtractor?.(item, index) ?? index}>
            {renderItem({ item, index, extraData, target: "Cell" })}
            {index + 1 < items.length &&
              renderSlot(listProps.ItemSeparatorComponent, {
                leadingItem: item,
                trailingItem: items[index + 1],
              })}
          </View>
        ))}
        {items.length === 0 && renderSlot(listProps.ListEmptyComponent)}
        <View style={listProps.ListFooterComponentStyle}>
          {renderSlot(listProps.ListFooterComponent)}
        </View>
      </ScrollView>
    </View>
  );
}
