import type { ComponentProps, ReactElement } from "react";
import { AccessGuard } from "./AccessGuard";
import { Screen } from "./Screen";

type ProtectedScreenProps = Partial<ComponentProps<typeof AccessGuard>> & { title: string };

/** A screen of the Profile tab that needs an account. */
export function ProtectedScreen({
  minimumRole = "member",
  title,
  children,
}: ProtectedScreenProps): ReactElement {
  return (
    <AccessGuard minimumRole={minimumRole}>
      <Screen title={title}>{children}</Screen>
    </AccessGuard>
  );
}
