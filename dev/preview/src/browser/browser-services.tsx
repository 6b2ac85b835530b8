import { downloadFile, filePicker } from "@decivino/web/src/browser/files";
import type { DeviceServices } from "@/device/device-services";
import type { FakeDevice } from "../device/fake-device";
import { createFakeServices } from "../device/fake-services";
import { SchematicMap } from "../map/SchematicMap";

export function createBrowserServices(device: FakeDevice, backendUrl: string): DeviceServices {
  return createFakeServices(device, {
    backendUrl,
    fetch,
    MapView: (props) => <SchematicMap {...props} backendUrl={backendUrl} />,
    pickFile: (kind) => (kind === "photo" ? filePicker.pickPhoto() : filePicker.pickSpreadsheet()),
    saveFile: downloadFile,
  });
}
