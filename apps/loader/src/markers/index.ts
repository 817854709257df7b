import type { Subject } from "../pipeline/step.js";
import { deriveBusyLots } from "./derive-busy-lots.js";
import { deriveMarkers } from "./derive-markers.js";

export const markers: Subject = { derive: [deriveMarkers, deriveBusyLots] };
