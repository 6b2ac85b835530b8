import type { DeviceServices, PickedFile, SharedFile } from "@/device/device-services";
import type { FakeDevice, FileKind } from "../device/fake-device";
import { createFakeServices } from "../device/fake-services";
import { SchematicMap } from "../map/SchematicMap";

const ACCEPTED_FILE_TYPES: Record<FileKind, string> = {
  photo: "image/*",
  spreadsheet: ".csv,.tsv,.txt,.xlsx",
};

async function pickFile(kind: FileKind): Promise<PickedFile | null> {
  const input = document.createElement("input");
  input.type = "file";
  input.accept = ACCEPTED_FILE_TYPES[kind];
  await new Promise((resolve) => {
    input.addEventListener("change", resolve);
    input.addEventListener("cancel", resolve);
    input.click();
  });
  const file = input.files?.[0];
  if (!file) return null;
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

function saveFile({ name, mimeType, bytes }: SharedFile): void {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

export function createBrowserServices(device: FakeDevice, backendUrl: string): DeviceServices {
  return createFakeServices(device, {
    backendUrl,
    fetch,
    MapView: (props) => <SchematicMap {...props} backendUrl={backendUrl} />,
    pickFile,
    saveFile,
  });
}
