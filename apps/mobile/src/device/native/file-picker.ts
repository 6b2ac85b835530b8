import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync, type ImagePickerAsset } from "expo-image-picker";
import type { FilePicker, PickedFile } from "../device-services";

const MAX_PHOTO_WIDTH = 2400;
const JPEG_QUALITY = 0.9;

/** Android document providers disagree on the type of a CSV file. */
const SPREADSHEET_MIME_TYPES = [
  "text/*",
  "application/csv",
  "application/octet-stream",
  "application/pdf",
  "application/vnd.ms-excel",
  "application/vnd.oasis.opendocument.spreadsheet",
  "application/vnd.openxmlformats-officedocument.wordprocessingml.document",
  "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
];

function createPickedFile(name: string, uri: string): PickedFile {
  const file = new File(uri);
  return { name, byteCount: file.size, readBytes: () => file.bytes() };
}

/** The photo library can return HEIC, which the backend cannot decode. */
async function convertToJpeg(photo: ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(photo.uri);
  if (photo.width > MAX_PHOTO_WIDTH) context.resize({ width: MAX_PHOTO_WIDTH });
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return uri;
}

export const filePicker: FilePicker = {
  async pickPhoto() {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: "images" });
    const photo = assets?.[0];
    return photo ? createPickedFile("photo.jpg", await convertToJpeg(photo)) : null;
  },

  async pickSpreadsheet() {
    const { assets } = await getDocumentAsync({ type: SPREADSHEET_MIME_TYPES });
    const spreadsheet = assets?.[0];
    return spreadsheet ? createPickedFile(spreadsheet.name, spreadsheet.uri) : null;
  },
};
