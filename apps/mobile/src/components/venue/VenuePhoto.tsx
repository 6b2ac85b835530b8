import type { VenueStatus, VenueSummary } from "@decivino/validators";
import { Image } from "expo-image";
import { useState, type ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { useColors } from "@/hooks/use-colors";
import { useActiveToken } from "@/stores/session-store";
import { CoverIllustration } from "./CoverIllustration";

type VenuePhotoProps = {
  venue: Pick<VenueSummary, "id" | "photoUrl"> & { status?: VenueStatus };
  /** Covers the thumbnail once it has loaded, which offline it may not. */
  largePhotoUrl?: string | null;
  style: StyleProp<ViewStyle>;
};

/** Shows an illustration when the venue has no photo or the photo fails to load. */
export function VenuePhoto({
  venue: { id, photoUrl, status = "approved" },
  largePhotoUrl,
  style,
}: VenuePhotoProps): ReactElement {
  const colors = useColors();
  const { backendUrl } = useAppRuntime();
  const token = useActiveToken();
  // Only its operators can load the photo of a venue that is not public.
  const headers = status === "approved" ? undefined : { Authorization: `Bearer ${token}` };
  const [failedPhotoUrl, setFailedPhotoUrl] = useState<string | null>(null);

  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.surfaceVariant }, style]}>
      {photoUrl === null || photoUrl === failedPhotoUrl ? (
        <View style={StyleSheet.absoluteFill}>
          <CoverIllustration venueId={id} />
        </View>
      ) : (
        <Image
          source={{ uri: backendUrl + photoUrl, headers }}
          alt=""
          recyclingKey={id}
          onError={() => setFailedPhotoUrl(photoUrl)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {typeof largePhotoUrl === "string" && largePhotoUrl !== photoUrl && (
        <Image source={backendUrl + largePhotoUrl} alt="" style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: "hidden" } });
