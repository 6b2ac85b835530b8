import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** While `isEnabled` and the screen is focused, Android's back button calls `onBack` instead of navigating. */
export function useBackAction(isEnabled: boolean, onBack: () => void): void {
  const isActive = useIsFocused() && isEnabled;
  const handleBackPress = useEffectEvent(() => {
    onBack();
    return true;
  });

  useEffect(() => {
    if (!isActive || Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => handleBackPress());
    return () => subscription.remove();
  }, [isActive]);
}
