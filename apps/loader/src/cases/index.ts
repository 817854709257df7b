import type { Subject } from "../pipeline/step.js";
import { deriveCases } from "./derive-cases.js";

export const cases: Subject = { derive: [deriveCases] };
