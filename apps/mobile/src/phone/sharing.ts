import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import type { SharedLink } from "../parts";

export async function share({ title, url }: SharedLink): Promise<void> {
  // Android ignores `url`, so the link goes in the message.
  await Share.share({ title, message: `${title}\n${url}` });
}

/** Android parses the file's address strictly, and refuses even a square bracket. */
const UNSAFE_IN_NAMES = /[^\p{L}\p{N}().-]+/gu;

/** The share sheet offers Files, mail and messengers alike. */
export async function saveFile(name: string, text: string): Promise<void> {
  const file = new File(Paths.cache, name.replace(UNSAFE_IN_NAMES, " ").trim());
  file.create({ overwrite: true });
  // As bytes, so that no conversion on the way can drop a byte order mark.
  file.write(new TextEncoder().encode(text));
  await shareAsync(file.uri, { dialogTitle: name });
}
