import type { OperatorVenue } from "@decivino/validators";
import type { ReactElement } from "react";
import { QueryBoundary } from "@/components/kit/status/QueryBoundary";
import { useOperatorWineQuery } from "@/hooks/operator/use-operator-wines";
import { WineForm } from "./WineForm";

type WineEditorProps = { venue: OperatorVenue; wineId: string };

export function WineEditor({ venue, wineId }: WineEditorProps): ReactElement {
  const wineQuery = useOperatorWineQuery(venue, wineId);
  return (
    <QueryBoundary query={wineQuery}>
      {(wine) => <WineForm venue={venue} wine={wine} />}
    </QueryBoundary>
  );
}
