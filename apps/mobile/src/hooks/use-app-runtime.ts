import { createContext, use } from "react";
import type { AppRuntime } from "@/runtime/app-runtime";

export const AppRuntimeContext = createContext<AppRuntime | null>(null);

/** Returns the backend client and the device services. */
export function useAppRuntime(): AppRuntime {
  const runtime = use(AppRuntimeContext);
  if (!runtime) throw new Error("useAppRuntime requires a RootProviders ancestor");
  return runtime;
}
