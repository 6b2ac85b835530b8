import "@expo/metro-runtime";
import { installSecondClickGuard } from "@/lib/double-tap";
import { registerApp } from "@/register-app";
import { createBrowserServices } from "./src/browser/browser-services";
import { readPreviewOptions, restoreFakeDevice } from "./src/browser/preview-storage";
import { applyPreviewTheme } from "./src/browser/preview-theme";
import { isFrameRequired, mountPhoneFrame, reloadOnLayoutChange } from "./src/frame/phone-frame";
import { mountPanel } from "./src/panel/mount-panel";

const { backendUrl, hasPanel } = readPreviewOptions();

applyPreviewTheme();
if (hasPanel) reloadOnLayoutChange();

if (hasPanel && isFrameRequired()) {
  mountPhoneFrame();
} else {
  const device = restoreFakeDevice();
  installSecondClickGuard();
  registerApp(createBrowserServices(device, backendUrl));
  if (hasPanel) mountPanel(device, backendUrl);
}
