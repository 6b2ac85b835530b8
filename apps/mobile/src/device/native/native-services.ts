import { Platform } from "react-native";
import type { DeviceServices } from "../device-services";
import { readBuildSettings } from "./build-settings";
import { calendarService } from "./calendar-service";
import { createCrashReporter } from "./crash-reporter";
import { filePicker } from "./file-picker";
import { hapticsService } from "./haptics-service";
import { linkService } from "./link-service";
import { locationService } from "./location-service";
import { NativeMapView } from "./map/NativeMapView";
import { createNetworkMonitor } from "./network-monitor";
import { createPushGateway } from "./push-gateway";
import { shareService } from "./share-service";

export function createNativeServices(): DeviceServices {
  const settings = readBuildSettings();
  // Google Maps crashes at mount without a key; Apple Maps needs none.
  const canDrawMap = Platform.OS === "ios" || settings.hasAndroidMapsKey;

  return {
    crashReporter: createCrashReporter(settings),
    backendUrl: settings.backendUrl,
    fetch,
    MapView: canDrawMap ? NativeMapView : null,
    location: locationService,
    calendar: calendarService,
    links: linkService,
    sharing: shareService,
    haptics: hapticsService,
    filePicker,
    createPushGateway,
    network: createNetworkMonitor(),
  };
}
