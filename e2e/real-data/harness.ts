import { describe, inject } from "vitest";

export { getAll, getJson } from "../harness/api.js";

/** A suite on the government's real files, which are not part of the project. */
export const describeOnSeoul = describe.skipIf(!inject("addresses"));
