import { AMENITIES, type Amenities } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Tag } from "@/components/kit/status/Tag";
import { SPACING } from "@/lib/theme";

type AmenityTagsProps = { amenities: Amenities };

/** What the venue offers, then what it does not. Renders nothing when neither is known. */
export function AmenityTags({ amenities }: AmenityTagsProps): ReactElement | null {
  const { t } = useTranslation();
  if (Object.keys(amenities).length === 0) return null;

  return (
    <View style={styles.tags}>
      {AMENITIES.filter((amenity) => amenities[amenity] === true).map((amenity) => (
        <Tag
          key={amenity}
          tone="positive"
          icon="check"
          label={t(`venue.amenities.${amenity}.yes`)}
        />
      ))}
      {AMENITIES.filter((amenity) => amenities[amenity] === false).map((amenity) => (
        <Tag key={amenity} icon="minus" label={t(`venue.amenities.${amenity}.no`)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
});
