import { useIsFocused, useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect } from "react";
import { navigateBack } from "@/lib/navigation";
import { confirmDiscard } from "@/runtime/discard-confirmation";
import { useScreenFrame } from "./use-screen-frame";
import { useUnsavedInput } from "./use-unsaved-input";

/** Asks before a screen with unsaved input is left, and leaves it once the input is saved. */
export function useFormExit(isDirty: boolean, isSaved: boolean): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const exitForm = useScreenFrame().resetScreen ?? navigateBack;

  usePreventRemove(useUnsavedInput(isDirty && !isSaved), ({ data }) =>
    confirmDiscard(() => navigation.dispatch(data.action)),
  );

  useEffect(() => {
    if (isSaved && isFocused) exitForm();
  }, [isSaved, isFocused, exitForm]);
}
