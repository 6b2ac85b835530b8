import { useRef, useState } from "react";
import { Keyboard } from "react-native";
import { usePlaceQueryFactory } from "@/hooks/places/use-place-search-query";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { selectPlace } from "@/stores/search-store";

type PlaceInput = {
  text: string;
  changeText: (text: string) => void;
  /** Selects the best place, unless it matched only after a spelling correction. */
  submitText: () => Promise<void>;
  closeInput: () => void;
};

export function usePlaceInput(onClose: () => void): PlaceInput {
  const { queryClient } = useAppRuntime();
  const createQueryOptions = usePlaceQueryFactory();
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
    // The suggestions observe the same query and show its failure.
    const [place] = await queryClient.fetchQuery(createQueryOptions(text)).catch(() => []);
    if (editCount !== editCountRef.current || !place || place.isFuzzyMatch) return;
    selectPlace(place);
    closeInput();
  }

  return { text, changeText, submitText, closeInput };
}
