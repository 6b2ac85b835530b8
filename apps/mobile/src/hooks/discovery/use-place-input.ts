import { router } from "expo-router";
import { useRef, useState } from "react";
import { Keyboard } from "react-native";
import { usePlaceQueryFactory } from "@/hooks/places/use-place-search-query";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { findSearchTarget } from "@/lib/discovery/search-results";
import { addRecentVenue, selectPlace, useSearchCenter } from "@/stores/search-store";
import { useVenueQueryFactory } from "./use-venue-suggestions";

type PlaceInput = {
  text: string;
  changeText: (text: string) => void;
  /** Opens the place or venue that the text means. In doubt, the suggestions stay open. */
  submitText: () => Promise<void>;
  closeInput: () => void;
};

export function usePlaceInput(onClose: () => void): PlaceInput {
  const { queryClient } = useAppRuntime();
  const center = useSearchCenter();
  const createPlaceQuery = usePlaceQueryFactory();
  const createVenueQuery = useVenueQueryFactory();
  const [text, setText] = useState("");
  const editCountRef = useRef(0);

  function changeText(newText: string): void {
    editCountRef.current += 1;
    setText(newText);
  }

  function closeInput(): void {
    changeText("");
    Keyboard.dismiss();
    onClose();
  }

  async function submitText(): Promise<void> {
    if (text.trim() === "") return closeInput();
    const editCount = editCountRef.current;
    // The suggestions observe the same queries and show a failure.
    const [places, venues] = await Promise.all([
      queryClient.fetchQuery(createPlaceQuery(text)).catch(() => []),
      queryClient.fetchQuery(createVenueQuery(text)).catch(() => []),
    ]);
    const target = findSearchTarget({ text, center, places, venues });
    if (editCount !== editCountRef.current || !target) return;

    closeInput();
    if ("place" in target) return selectPlace(target.place);
    addRecentVenue(target.venue.id);
    router.push(`/venue/${target.venue.id}`);
  }

  return { text, changeText, submitText, closeInput };
}
