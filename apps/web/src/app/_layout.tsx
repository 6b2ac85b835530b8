export { RecoveryScreen as ErrorBoundary } from "@/components/shell/RecoveryScreen";
export { ConsoleShell as default } from "~/components/shell/ConsoleShell";
