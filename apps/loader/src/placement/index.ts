import type { Subject } from "../pipeline/step.js";
import { placeMaskedDeals } from "./place-deals.js";

export const placement: Subject = { derive: [placeMaskedDeals] };
