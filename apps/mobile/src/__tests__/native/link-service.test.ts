import { linkService } from "@/device/native/link-service";
import { Linking, Platform } from "react-native";

it("opens the dialer with only the digits and the plus sign", async () => {
  await linkService.openDialer("+420 (222) 333-444");

  expect(Linking.openURL).toHaveBeenCalledWith("tel:+420222333444");
});

it("opens the platform's maps app with the venue as the destination", async () => {
  await linkService.openDirections({ lat: 38.7139, lng: -9.1394, name: "Pão & Vinho (Baixa)" });

  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: "https://maps.apple.com/?daddr=38.7139,-9.1394",
      android: "geo:0,0?q=38.7139,-9.1394(P%C3%A3o%20%26%20Vinho%20%28Baixa%29)",
    }),
  );
});

it("rejects when no app handles the URL", async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error("No activity found"));

  await expect(linkService.openUrl("mailto:hello@decivino.example")).rejects.toThrow(
    "No activity found",
  );
});

it("opens the app's system settings", async () => {
  await linkService.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
