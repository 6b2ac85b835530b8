import { create } from "zustand";

type Confirmation = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
};

type ConfirmationState = { confirmation: Confirmation | null };

export const useConfirmationStore = create<ConfirmationState>(() => ({ confirmation: null }));

export function settleConfirmation(isConfirmed: boolean): void {
  const { confirmation } = useConfirmationStore.getState();
  useConfirmationStore.setState({ confirmation: null });
  if (isConfirmed) confirmation?.onConfirm();
}

export function requestConfirmation(confirmation: Confirmation): void {
  useConfirmationStore.setState({ confirmation });
}
