import { create } from "zustand";

/** The forms and sheets with unsaved input, for a shell whose own controls can leave them. */
export const useUnsavedInputStore = create<{ inputIds: string[] }>(() => ({ inputIds: [] }));

/** Returns the function that removes the registration. */
export function registerUnsavedInput(inputId: string): () => void {
  useUnsavedInputStore.setState(({ inputIds }) => ({ inputIds: [...inputIds, inputId] }));
  return () =>
    useUnsavedInputStore.setState(({ inputIds }) => ({
      inputIds: inputIds.filter((id) => id !== inputId),
    }));
}

export function discardUnsavedInput(): void {
  useUnsavedInputStore.setState({ inputIds: [] });
}
