import type { ImportedRow } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SurfaceCard } from "@/components/kit/primitives/SurfaceCard";
import { Notice } from "@/components/kit/status/Notice";
import { CardHeader } from "@/components/operator/CardHeader";

type ImportedRowCardProps = { row: ImportedRow };

export function ImportedRowCard({ row }: ImportedRowCardProps): ReactElement {
  const { t } = useTranslation();
  const { outcome, approximatePlace: place, invitedEmail: email } = row;

  return (
    <SurfaceCard>
      <CardHeader
        title={row.name}
        details={[
          `${t("venueImport.row", { row: row.row })} · ${t(`venueImport.outcome.${outcome}`)}`,
          row.address,
          place && t("venueImport.approximatePlace", { place }),
          email && t("admin.venues.invited", { email }),
        ]}
      />
      {row.notes.map((note) => (
        <Notice key={note} tone="warning" message={t(`venueImport.note.${note}`)} />
      ))}
    </SurfaceCard>
  );
}
