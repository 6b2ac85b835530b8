import { useTheme } from "react-native-paper";
import type { PaperTheme } from "@/lib/theme";

export function useColors(): PaperTheme["colors"] {
  return useTheme<PaperTheme>().colors;
}
