import { filePicker } from "@/device/native/file-picker";
import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

function writeCacheFile(name, byteValues) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(new Uint8Array(byteValues));
  return file.uri;
}

function selectPhoto(width) {
  const resize = jest.fn();
  const saveAsync = jest.fn(async () => ({ uri: writeCacheFile("converted.jpg", [0xff, 0xd8]) }));
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri: "file:///photo.heic", width }] });
  jest
    .mocked(ImageManipulator.manipulate)
    .mockReturnValue({ resize, renderAsync: async () => ({ saveAsync }) });
  return { resize, saveAsync };
}

it("converts a large HEIC photo to a smaller JPEG", async () => {
  const { resize, saveAsync } = selectPhoto(8064);

  const photo = await filePicker.pickPhoto();

  expect(ImageManipulator.manipulate).toHaveBeenCalledWith("file:///photo.heic");
  expect(resize).toHaveBeenCalledWith({ width: 2400 });
  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: "jpeg" }));
  expect([...(await photo.readBytes())]).toEqual([0xff, 0xd8]);
});

it("does not enlarge a small photo", async () => {
  const { resize } = selectPhoto(800);

  expect(await filePicker.pickPhoto()).toMatchObject({ name: "photo.jpg", byteCount: 2 });
  expect(resize).not.toHaveBeenCalled();
});

it("returns a spreadsheet's original name, size and bytes", async () => {
  const uri = writeCacheFile("copy", [1, 2, 3]);
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ name: "vína.csv", uri }] });

  const spreadsheet = await filePicker.pickSpreadsheet();

  expect(spreadsheet).toMatchObject({ name: "vína.csv", byteCount: 3 });
  expect([...(await spreadsheet.readBytes())]).toEqual([1, 2, 3]);
});

it("returns null when the user cancels", async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await filePicker.pickPhoto()).toBeNull();
  expect(await filePicker.pickSpreadsheet()).toBeNull();
});
