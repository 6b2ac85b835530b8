import type { VenueSummary } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RadioList, type RadioListProps } from "@/components/kit/controls/RadioList";
import { Section } from "@/components/kit/layout/Section";

/** The value is a venue's ID, or empty for none of them. */
type SimilarVenueChoiceProps = Pick<RadioListProps<string>, "selectedValue" | "onSelect"> & {
  venues: VenueSummary[];
};

export function SimilarVenueChoice({
  venues,
  ...listProps
}: SimilarVenueChoiceProps): ReactElement {
  const { t } = useTranslation();
  const title = t("claim.similar.title");

  return (
    <Section title={title} description={t("claim.similar.hint")}>
      <RadioList
        {...listProps}
        label={title}
        choices={[
          ...venues.map(({ id, name, address }) => ({
            value: id,
            label: name,
            description: address,
          })),
          { value: "", label: t("claim.similar.none") },
        ]}
      />
    </Section>
  );
}
