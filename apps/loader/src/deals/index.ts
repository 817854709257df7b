import type { Subject } from "../pipeline/step.js";
import { download } from "./datasets/download.js";
import { savedReply } from "./datasets/saved-reply.js";
import { deriveDeals } from "./derive-deals.js";
import { linkDeals } from "./link/link-deals.js";
import { DEALS, PAGES, RANGES } from "./stages.js";

export const deals: Subject = {
  datasets: [download, savedReply],
  stages: [DEALS, RANGES, PAGES],
  link: [linkDeals],
  derive: [deriveDeals],
};
