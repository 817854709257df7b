import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import type { SharedLink } from "../parts";

export async function share({ title, url }: SharedLink): Promise<void> {
  // Android ignores `url`, so the link goes in the message.
  await Share.share({ title, message: `${title}\n${url}` });
}

/** The share sheet offers Files, mail and messengers alike. */
export async function saveFile(name: string, text: string): Promise<void> {
  const file = new File(Paths.cache, name.replace(/[\\/:*?"<>|#%]/g, " "));
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { dialogTitle: name });
}
