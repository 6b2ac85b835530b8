import * as Linking from "expo-linking";
import { Platform } from "react-native";
import type { LinkService } from "../device-services";

// `canOpenURL` denies schemes that the manifest does not list, so a rejection is the only check.
async function openUrl(url: string): Promise<void> {
  await Linking.openURL(url);
}

/** Parentheses delimit the label of a `geo:` URL, and `encodeURIComponent` leaves them as they are. */
function encodeGeoLabel(label: string): string {
  return encodeURIComponent(label).replaceAll("(", "%28").replaceAll(")", "%29");
}

export const linkService: LinkService = {
  openUrl,
  openDialer: (phoneNumber) => openUrl(`tel:${phoneNumber.replace(/[^\d+]/g, "")}`),
  openDirections: ({ lat, lng, name }) =>
    openUrl(
      Platform.OS === "ios"
        ? `https://maps.apple.com/?daddr=${lat},${lng}`
        : `geo:0,0?q=${lat},${lng}(${encodeGeoLabel(name)})`,
    ),
  openSettings: Linking.openSettings,
};
