import { useTheme } from "react-native-paper";
import type { AppTheme } from "@/lib/theme";

export function useColors(): AppTheme["colors"] {
  return useTheme<AppTheme>().colors;
}
