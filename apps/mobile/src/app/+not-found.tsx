import type { ReactElement } from "react";
import { Screen } from "@/components/layout/Screen";
import { NotFoundMessage } from "@/components/status/NotFoundMessage";

export default function NotFoundScreen(): ReactElement {
  return (
    <Screen title="Decivino">
      <NotFoundMessage />
    </Screen>
  );
}
