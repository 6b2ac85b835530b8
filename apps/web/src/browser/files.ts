import type { FilePicker, PickedFile, SharedFile } from "@/device/device-services";

async function pickFile(acceptedTypes: string): Promise<PickedFile | null> {
  const input = document.createElement("input");
  input.type = "file";
  input.accept = acceptedTypes;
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

export const filePicker: FilePicker = {
  // Safari converts a HEIC photo, which the backend cannot decode, to a listed type.
  pickPhoto: () => pickFile("image/jpeg,image/png,image/webp"),
  pickSpreadsheet: () => pickFile(".csv,.tsv,.txt,.xlsx,.xls,.ods,.pdf,.docx"),
};

export function downloadFile({ name, mimeType, bytes }: SharedFile): void {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}
