import { useEffect, useId } from "react";
import { registerUnsavedInput, useUnsavedInputStore } from "@/stores/unsaved-input-store";

/** Registers input while `isDirty`. Returns false once it is saved, or the user agrees to lose it. */
export function useUnsavedInput(isDirty: boolean): boolean {
  const inputId = useId();
  useEffect(() => (isDirty ? registerUnsavedInput(inputId) : undefined), [isDirty, inputId]);
  return useUnsavedInputStore(({ inputIds }) => isDirty && inputIds.includes(inputId));
}
