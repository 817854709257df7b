import { defineStage } from "../reading/stage.js";

/** Where sources spell a region's name differently, the highest wins. */
export const AUTHORITY = { parcelFile: 0, history: 1, codeList: 2 } as const;

export const REGIONS = defineStage("region", {
  code: "code",
  name: "code",
  authority: "smallint",
  is_abolished: "boolean",
  former_code: "code",
});
