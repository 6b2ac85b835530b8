import { focusManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { centerOnUser, refreshUserPosition } from "@/runtime/user-location";

/** Locates the user at mount and on each return to the foreground. */
export function useLocationUpdates(): void {
  const runtime = useAppRuntime();

  useEffect(() => {
    void centerOnUser(runtime);
    return focusManager.subscribe((isFocused) => {
      if (isFocused) void refreshUserPosition(runtime);
    });
  }, [runtime]);
}
