import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";
import type { ShareService } from "../device-services";

const RESERVED_FILE_NAME_CHARACTERS = /[\\/:*?"<>|#%]/g;

export const shareService: ShareService = {
  async shareMessage({ subject, text, url }) {
    // Android discards `url` and reads the subject from `title`.
    if (Platform.OS === "android")
      await Share.share({ title: subject, message: `${text}\n${url}` });
    else await Share.share({ message: text, url }, { subject });
  },

  async shareFile({ name, mimeType, bytes }) {
    // The receiving app may read the file after the sheet closes, so it stays in the cache.
    const file = new File(Paths.cache, name.replace(RESERVED_FILE_NAME_CHARACTERS, "-"));
    file.create({ overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },
};
