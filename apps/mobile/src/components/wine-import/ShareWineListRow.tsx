import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MenuRow } from "@/components/kit/controls/MenuRow";
import {
  useShareWineListMutation,
  type WineListFile,
} from "@/hooks/wine-import/use-share-wine-list";
import type { IconName } from "@/lib/icons";
import { useIsOffline } from "@/stores/connectivity-store";

type ShareWineListRowProps = { venueId: string; file: WineListFile; icon: IconName };

export function ShareWineListRow({ venueId, file, icon }: ShareWineListRowProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const shareMutation = useShareWineListMutation(venueId, file);

  return (
    <MenuRow
      icon={icon}
      title={t(`wineImport.${file}.title`)}
      description={t(`wineImport.${file}.description`)}
      disabled={isOffline || shareMutation.isPending}
      onPress={shareMutation.mutate}
    />
  );
}
