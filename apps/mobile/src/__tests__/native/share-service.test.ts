import { shareService } from "@/device/native/share-service";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

function shareCsv(name, byteValues) {
  return shareService.shareFile({ name, mimeType: "text/csv", bytes: new Uint8Array(byteValues) });
}

it("passes the subject and the link in the fields that the platform reads", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  const url = "https://decivino.example/wine/1";

  await shareService.shareMessage({ subject: "A wine tip", text: "Try this Pálava.", url });

  expect(share.mock.calls).toEqual([
    Platform.select({
      ios: [{ message: "Try this Pálava.", url }, { subject: "A wine tip" }],
      android: [{ title: "A wine tip", message: `Try this Pálava.\n${url}` }],
    }),
  ]);
});

it("shares the latest bytes when a file name is used again", async () => {
  await shareCsv("wines.csv", [1, 2, 3, 4]);
  await shareCsv("wines.csv", [5, 6]);

  const [uri, options] = jest.mocked(shareAsync).mock.lastCall;
  expect([...(await new File(uri).bytes())]).toEqual([5, 6]);
  expect(options).toEqual({ mimeType: "text/csv" });
});

it("keeps a file whose name has path or URL syntax in the cache directory", async () => {
  await shareCsv("../Bar 24/7 #1.csv", [1]);

  expect(jest.mocked(shareAsync).mock.lastCall[0]).toBe(
    new File(Paths.cache, "..-Bar 24-7 -1.csv").uri,
  );
});
