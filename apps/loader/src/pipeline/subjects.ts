import { buildings } from "../buildings/index.js";
import { cases } from "../cases/index.js";
import { deals } from "../deals/index.js";
import { land } from "../land/index.js";
import { markers } from "../markers/index.js";
import { placement } from "../placement/index.js";
import { places } from "../places/index.js";
import { regions } from "../regions/index.js";
import { search } from "../search/index.js";
import { zones } from "../zones/index.js";

/** Each derives from those before it. */
const SUBJECTS = [
  regions,
  buildings,
  land,
  places,
  placement,
  deals,
  zones,
  markers,
  cases,
  search,
];

export const DATASETS = SUBJECTS.flatMap((subject) => subject.datasets ?? []);
export const STAGES = SUBJECTS.flatMap((subject) => subject.stages ?? []);
export const LINK_STEPS = SUBJECTS.flatMap((subject) => subject.link ?? []);
export const DERIVE_STEPS = SUBJECTS.flatMap((subject) => subject.derive ?? []);
