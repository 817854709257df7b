import type { Subject } from "../pipeline/step.js";

export const buildings: Subject = {};
