import { create } from "zustand";

type Confirmation = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};
type ConfirmationState = {
  confirmation: (Confirmation & { resolve: (isConfirmed: boolean) => void }) | null;
};

export const useConfirmationStore = create<ConfirmationState>(() => ({ confirmation: null }));

export function settleConfirmation(isConfirmed: boolean): void {
  useConfirmationStore.getState().confirmation?.resolve(isConfirmed);
  useConfirmationStore.setState({ confirmation: null });
}

/** Shows a dialog and resolves with whether the user confirmed. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  settleConfirmation(false);
  return new Promise((resolve) =>
    useConfirmationStore.setState({ confirmation: { ...confirmation, resolve } }),
  );
}
