import { readFileSync } from "node:fs";

/** What messengers show above a shared link. */
export const PREVIEW_IMAGE = {
  name: "preview.png",
  bytes: readFileSync(new URL("../../../assets/preview.png", import.meta.url)),
};
