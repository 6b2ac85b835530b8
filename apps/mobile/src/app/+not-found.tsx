import type { ReactElement } from "react";
import { NotFoundMessage } from "@/components/NotFoundMessage";
import { Screen } from "@/components/Screen";

export default function NotFoundScreen(): ReactElement {
  return (
    <Screen title="Decivino">
      <NotFoundMessage />
    </Screen>
  );
}
