import { BackendError } from "@decivino/common";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { withFieldGroup } from "@/components/kit/form/use-app-form";
import { createVenueContactValues } from "@/lib/venue-form/venue-contact";

type VenueContactFieldsProps = {
  /** The error of the form's mutation. Only the backend can validate a phone number. */
  submitError: Error | null;
};

const DEFAULT_PROPS: VenueContactFieldsProps = { submitError: null };

/** The text fields of `venueContactSchema`. */
export const VenueContactFields = withFieldGroup({
  defaultValues: createVenueContactValues(),
  props: DEFAULT_PROPS,
  render: function VenueContactFields({ group, submitError }): ReactElement {
    const { t } = useTranslation();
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
      </>
    );
  },
});
