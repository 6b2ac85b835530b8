import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { AccessGuard } from "@/components/kit/layout/AccessGuard";

export default function OperatorLayout(): ReactElement {
  return (
    <AccessGuard minimumRole="operator">
      <Stack screenOptions={{ headerShown: false }} />
    </AccessGuard>
  );
}
