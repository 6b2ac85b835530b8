import type { ReactElement } from "react";
import { Screen } from "@/components/kit/layout/Screen";
import { NotFoundMessage } from "@/components/kit/status/NotFoundMessage";

export default function NotFoundScreen(): ReactElement {
  return (
    <Screen title="Decivino">
      <NotFoundMessage />
    </Screen>
  );
}
