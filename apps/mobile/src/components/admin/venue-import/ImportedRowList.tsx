import type { VenueImportResult } from "@decivino/validators";
import type { ReactElement } from "react";
import { CardList } from "@/components/kit/layout/CardList";
import { ImportedRowCard } from "./ImportedRowCard";
import { RowErrorCard } from "./RowErrorCard";

type ImportedRowListProps = { result: VenueImportResult; header: ReactElement };

/** Lists the errors, then the rows with a note, then the other rows. */
export function ImportedRowList({ result, header }: ImportedRowListProps): ReactElement {
  const { errors, rows } = result;
  const items = [
    ...errors,
    ...rows.filter(({ notes }) => notes.length > 0),
    ...rows.filter(({ notes }) => notes.length === 0),
  ];

  return (
    <CardList
      data={items.map((item, index) => ({ ...item, id: String(index) }))}
      tabIndex={0}
      getItemType={(item) => ("code" in item ? "error" : "row")}
      renderItem={({ item }) =>
        "code" in item ? <RowErrorCard error={item} /> : <ImportedRowCard row={item} />
      }
      ListHeaderComponent={header}
    />
  );
}
