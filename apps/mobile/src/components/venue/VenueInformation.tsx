import type { OpeningSchedule, VenueDetail } from "@decivino/validators";
import type { ReactElement } from "react";
import { MenuRow } from "@/components/MenuRow";
import { RowGroup } from "@/components/RowGroup";
import { useLinkActions } from "@/hooks/use-link-actions";
import { OpeningHoursRow } from "./OpeningHoursRow";

type VenueInformationProps = {
  venue: OpeningSchedule & Partial<Pick<VenueDetail, "phone" | "formattedPhone" | "website">>;
};

export function VenueInformation({ venue }: VenueInformationProps): ReactElement {
  const { openDialer, openUrl } = useLinkActions();
  const { phone, formattedPhone, website } = venue;

  return (
    <RowGroup>
      <OpeningHoursRow schedule={venue} />
      {phone && (
        <MenuRow
          icon="phone-outline"
          title={formattedPhone ?? phone}
          onPress={() => openDialer(phone)}
        />
      )}
      {website && (
        <MenuRow
          icon="web"
          title={website.replace(/^https?:\/\/(www\.)?|\/?([?#].*)?$/g, "")}
          onPress={() => openUrl(website)}
        />
      )}
    </RowGroup>
  );
}
