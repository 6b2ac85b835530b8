import { BackendError } from "@decivino/common";
import { useStore } from "@tanstack/react-form";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { withFieldGroup } from "@/components/kit/form/use-app-form";
import { Section } from "@/components/kit/layout/Section";
import { formatCoordinates } from "@/lib/venue-form/coordinates-text";
import { createVenueContactValues } from "@/lib/venue-form/venue-contact";
import { PinField } from "./PinField";
import { PlaceField } from "./PlaceField";

type VenueContactFieldsProps = {
  /** The error of the form's mutation. Only the backend can validate a phone number. */
  submitError: Error | null;
};

const DEFAULT_PROPS: VenueContactFieldsProps = { submitError: null };

/** The fields of `venueContactSchema`. */
export const VenueContactFields = withFieldGroup({
  defaultValues: createVenueContactValues(),
  props: DEFAULT_PROPS,
  render: function VenueContactFields({ group, submitError }): ReactElement {
    const { t } = useTranslation();
    const place = useStore(group.store, (state) => state.values.place);
    const [dismissedError, setDismissedError] = useState<Error | null>(null);
    const isPhoneRejected =
      submitError !== dismissedError &&
      submitError instanceof BackendError &&
      "phone" in submitError.fields;

    return (
      <>
        <group.AppField name="name">
          {(field) => <field.TextField label={t("claim.contact.name")} autoCorrect={false} />}
        </group.AppField>
        <group.AppField name="address">
          {(field) => (
            <field.TextField
              label={t("claim.contact.address")}
              hint={t("claim.contact.addressHint")}
              autoCorrect={false}
            />
          )}
        </group.AppField>
        <group.AppField name="phone">
          {(field) => (
            <field.TextField
              label={t("claim.contact.phone")}
              hint={t("claim.contact.phoneHint")}
              inputMode="tel"
              onChange={() => setDismissedError(submitError)}
              serverErrorText={isPhoneRejected ? t("validation.invalidPhone") : undefined}
            />
          )}
        </group.AppField>
        <group.AppField name="website">
          {(field) => (
            <field.TextField
              label={t("claim.contact.website")}
              inputMode="url"
              autoCapitalize="none"
              autoCorrect={false}
            />
          )}
        </group.AppField>
        <Section title={t("claim.location.title")} description={t("claim.location.searchHint")}>
          <group.AppField name="place">{() => <PlaceField />}</group.AppField>
          <group.AppField name="coordinates">
            {() => place && <PinField key={formatCoordinates(place)} place={place} />}
          </group.AppField>
        </Section>
      </>
    );
  },
});
