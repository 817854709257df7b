import type { Subject } from "../pipeline/step.js";
import { outlineShapes } from "./datasets/al-d010.js";
import { useShapes } from "./datasets/al-d198.js";
import { useTable } from "./datasets/al-d199.js";
import { permits } from "./datasets/permits.js";
import { registerAttachedLots } from "./datasets/register-attached-lots.js";
import { registerFloors } from "./datasets/register-floors.js";
import { registerTitles } from "./datasets/register-titles.js";
import { deriveBuildings } from "./titles/derive-buildings.js";
import { linkDetails } from "./titles/link-details.js";
import { linkRecords } from "./titles/link-records.js";
import * as titleStages from "./titles/stages.js";

export const buildings: Subject = {
  datasets: [
    useTable,
    useShapes,
    outlineShapes,
    ...registerTitles,
    ...registerFloors,
    ...registerAttachedLots,
    ...permits,
  ],
  stages: Object.values(titleStages),
  link: [linkRecords, linkDetails],
  derive: [deriveBuildings],
};
