import { create } from "zustand";

type ToastAction = { label: string; onPress: () => void };
type ToastState = { toastId: number; toast: { message: string; action?: ToastAction } | null };

export const useToastStore = create<ToastState>(() => ({ toastId: 0, toast: null }));

export function showToast(message: string, action?: ToastAction): void {
  useToastStore.setState(({ toastId }) => ({ toastId: toastId + 1, toast: { message, action } }));
}

/** Leaves a newer toast visible, such as one shown by this toast's action. */
export function dismissToast(toastId: number): void {
  if (useToastStore.getState().toastId === toastId) useToastStore.setState({ toast: null });
}
