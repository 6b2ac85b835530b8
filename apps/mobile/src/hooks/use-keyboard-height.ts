import { useSyncExternalStore } from "react";
import { Keyboard } from "react-native";

function subscribeToKeyboard(listener: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener("keyboardDidShow", listener),
    Keyboard.addListener("keyboardDidHide", listener),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

function getKeyboardHeight(): number {
  return Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0;
}

/** Unlike `KeyboardAvoidingView`, includes a keyboard that opened before the caller mounted. */
export function useKeyboardHeight(): number {
  return useSyncExternalStore(subscribeToKeyboard, getKeyboardHeight);
}
