import { useStore } from "@tanstack/react-form";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { withFieldGroup } from "@/components/kit/form/use-app-form";
import { Section } from "@/components/kit/layout/Section";
import { formatCoordinates } from "@/lib/venue-form/coordinates-text";
import { createVenueContactValues } from "@/lib/venue-form/venue-contact";
import { PinField } from "./PinField";
import { PlaceField } from "./PlaceField";

/** The place and the pin of `venueContactSchema`. Selecting a place clears the pin. */
export const VenueLocationFields = withFieldGroup({
  defaultValues: createVenueContactValues(),
  render: function VenueLocationFields({ group }): ReactElement {
    const { t } = useTranslation();
    const place = useStore(group.store, (state) => state.values.place);

    return (
      <Section
        title={t("claim.location.title")}
        description={place ? undefined : t("claim.location.searchHint")}
      >
        <group.AppField
          name="place"
          listeners={{ onChange: () => group.setFieldValue("coordinates", "") }}
        >
          {() => <PlaceField />}
        </group.AppField>
        <group.AppField name="coordinates">
          {() => place && <PinField key={formatCoordinates(place)} place={place} />}
        </group.AppField>
      </Section>
    );
  },
});
