import { useNavigation } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** While `isEnabled` and the screen is focused, Android's back button calls `onBack` instead of navigating. */
export function useBackAction(isEnabled: boolean, onBack: () => void): void {
  // `useIsFocused` would render the caller again whenever another screen opens.
  const navigation = useNavigation();
  const handleBackPress = useEffectEvent(() => {
    const isFocused = navigation.isFocused();
    if (isFocused) onBack();
    return isFocused;
  });

  useEffect(() => {
    if (!isEnabled || Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => handleBackPress());
    return () => subscription.remove();
  }, [isEnabled]);
}
