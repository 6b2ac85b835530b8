import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SwitchRow } from "@/components/kit/controls/SwitchRow";
import { RowGroup } from "@/components/kit/primitives/RowGroup";
import { formatDraftTitle } from "@/lib/wine-import/labels";
import type { MissingWine } from "@/lib/wine-import/review";
import { setWinesKept } from "@/stores/wine-import-store";

type MissingWineRowProps = MissingWine & { venueId: string };

export function MissingWineRow({ venueId, wine, isKept }: MissingWineRowProps): ReactElement {
  const { t } = useTranslation();
  const outcome = t(isKept ? "wineImport.missing.kept" : "wineImport.missing.removed");

  return (
    <RowGroup>
      <SwitchRow
        title={formatDraftTitle(wine, t)}
        description={[wine.producer, outcome].filter(Boolean).join(" · ")}
        isChecked={isKept}
        onChange={(isChecked) => setWinesKept(venueId, [wine.id], isChecked)}
      />
    </RowGroup>
  );
}
