import { useNavigationContainerRef } from "expo-router";
import { StackActions } from "expo-router/react-navigation";
import { useEffect } from "react";
import { useScreenResetCount } from "@/stores/session-store";

type NavigatorState = { key?: string; type?: string; routes: { state?: NavigatorState }[] };

function listPoppableStackKeys({ key, type, routes }: NavigatorState): string[] {
  const nestedKeys = routes.flatMap(({ state }) => (state ? listPoppableStackKeys(state) : []));
  return key && type === "stack" && routes.length > 1 ? [...nestedKeys, key] : nestedKeys;
}

/**
 * Returns every tab to its first screen when a member leaves. By then `MemberScreenScope` has
 * unmounted any edited form, which would block the navigation.
 */
export function useNavigationReset(): void {
  const navigation = useNavigationContainerRef();
  const resetCount = useScreenResetCount();

  useEffect(() => {
    if (resetCount === 0 || !navigation.isReady()) return;
    for (const target of listPoppableStackKeys(navigation.getRootState()))
      navigation.dispatch({ ...StackActions.popToTop(), target });
  }, [navigation, resetCount]);
}
