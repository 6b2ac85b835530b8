import type { BrowserContext } from "@playwright/test";

const THIRD_PARTY_MESSAGE_PATTERNS = [
  // Chromium logs each 4xx and 5xx response, including those that the app handles.
  /^Failed to load resource/,
  // React Native Web warns of native-only features that Paper and React Navigation use.
  /^props\.pointerEvents is deprecated/,
  /^"shadow\*" style props are deprecated/,
  /^Animated: `useNativeDriver` is not supported/,
  /^\[Reanimated\] Reduced motion setting is enabled/,
];

/** Returns an array that grows with each console error, warning and uncaught exception. */
export function collectConsoleProblems(context: BrowserContext): string[] {
  const problems: string[] = [];
  context.on("weberror", (webError) => problems.push(`uncaught: ${webError.error().stack}`));
  context.on("console", (message) => {
    if (message.type() !== "error" && message.type() !== "warning") return;
    if (THIRD_PARTY_MESSAGE_PATTERNS.some((pattern) => pattern.test(message.text()))) return;
    problems.push(`${message.type()}: ${message.text()}`);
  });
  return problems;
}
