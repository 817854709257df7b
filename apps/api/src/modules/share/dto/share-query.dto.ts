import { EnumParam } from "../../../common/index.js";
import { WORDING } from "../wording.js";
import type { Language } from "../wording.js";

export class ShareQueryDto {
  @EnumParam(Object.keys(WORDING), { description: "Korean by default." })
  readonly lang?: Language;
}
