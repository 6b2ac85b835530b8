import type { WithDistance } from "@decivino/common";
import type { VenueSummary } from "@decivino/validators";
import { useEffect, useRef, type ReactElement } from "react";
import { FlatList, ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { FLOATING_SHADOW, RADIUS, SPACING } from "@/lib/theme";
import { NearbyVenueCard } from "./NearbyVenueCard";

/** The width beside a card, in which the edge of the next one shows. */
const TRAILING_WIDTH = 32;

type VenueStripProps = {
  venues: WithDistance<VenueSummary>[];
  selectedIndex: number;
  onSelect: (venue: VenueSummary) => void;
};

/** Shows the selected venue's card. Swiping to another card selects that venue. */
export function VenueStrip({ venues, selectedIndex, onSelect }: VenueStripProps): ReactElement {
  const pageWidth = useWindowDimensions().width - TRAILING_WIDTH;
  const listRef = useRef<FlatList<WithDistance<VenueSummary>>>(null);
  const visibleIndexRef = useRef(0);

  useEffect(() => {
    if (visibleIndexRef.current === selectedIndex) return;
    visibleIndexRef.current = selectedIndex;
    // An animation would select every card on the way.
    listRef.current?.scrollToOffset({ offset: selectedIndex * pageWidth, animated: false });
  }, [selectedIndex, pageWidth]);

  function selectVisibleVenue(offset: number): void {
    const index = Math.round(offset / pageWidth);
    const venue = venues[index];
    if (!venue || index === visibleIndexRef.current) return;
    visibleIndexRef.current = index;
    onSelect(venue.item);
  }

  // With enlarged text, a card can be taller than the space below the map's controls.
  return (
    <ScrollView alwaysBounceVertical={false} style={styles.strip}>
      <FlatList
        ref={listRef}
        testID="venue-strip"
        horizontal
        pagingEnabled
        snapToInterval={pageWidth}
        disableIntervalMomentum
        decelerationRate="fast"
        showsHorizontalScrollIndicator={false}
        initialNumToRender={2}
        windowSize={3}
        data={venues}
        keyExtractor={({ item }) => item.id}
        getItemLayout={(_venues, index) => ({
          index,
          length: pageWidth,
          offset: index * pageWidth,
        })}
        renderItem={({ item: venue }) => (
          <View style={[styles.page, { width: pageWidth }]}>
            <View style={styles.card}>
              <NearbyVenueCard {...venue} isCompact />
            </View>
          </View>
        )}
        ListFooterComponent={<View style={styles.footer} />}
        onScroll={({ nativeEvent }) => selectVisibleVenue(nativeEvent.contentOffset.x)}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginVertical: -SPACING.sm },
  page: { paddingLeft: SPACING.lg, paddingVertical: SPACING.sm },
  card: { marginRight: -SPACING.sm, borderRadius: RADIUS.card, boxShadow: FLOATING_SHADOW },
  footer: { width: TRAILING_WIDTH },
});
