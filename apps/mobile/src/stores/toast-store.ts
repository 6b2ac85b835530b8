import { create } from "zustand";

const MIN_DURATION_MS = 1500;

export type ToastAction = { label: string; onPress: () => void };
type ToastState = {
  toastId: number;
  toast: { message: string; action?: ToastAction; shownAtMs: number } | null;
};

export const useToastStore = create<ToastState>(() => ({ toastId: 0, toast: null }));

export function showToast(message: string, action?: ToastAction): void {
  useToastStore.setState(({ toastId }) => ({
    toastId: toastId + 1,
    toast: { message, action, shownAtMs: Date.now() },
  }));
}

/** With `toastId`, leaves a newer toast visible, such as one shown by this toast's action. */
export function dismissToast(toastId = useToastStore.getState().toastId): void {
  if (useToastStore.getState().toastId === toastId) useToastStore.setState({ toast: null });
}

/** Dismisses the current toast as soon as it has been visible long enough to be read. */
export function expireToast(): void {
  const { toast, toastId } = useToastStore.getState();
  if (!toast) return;
  const remainingMs = Math.max(0, toast.shownAtMs + MIN_DURATION_MS - Date.now());
  setTimeout(() => dismissToast(toastId), remainingMs);
}
