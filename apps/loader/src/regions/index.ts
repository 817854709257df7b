import type { Subject } from "../pipeline/step.js";
import { codeHistory } from "./datasets/code-history.js";
import { codeList } from "./datasets/code-list.js";
import { linkRegions } from "./link-regions.js";
import { recode } from "./recode.js";
import { REGIONS } from "./stages.js";

export const regions: Subject = {
  datasets: [codeList, codeHistory],
  stages: [REGIONS],
  link: [linkRegions, recode],
};
