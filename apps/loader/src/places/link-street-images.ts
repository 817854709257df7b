import type { Step } from "../pipeline/step.js";
import { STREET_IMAGES } from "./stages.js";

export const linkStreetImages: Step = {
  title: "Linking street photos",
  async run(context) {
    if (!context.hasRows(STREET_IMAGES)) return;
    await context.db.query(
      `INSERT INTO street_image SELECT id, point, taken_on, credit, jpeg FROM ${STREET_IMAGES.table} ON CONFLICT DO NOTHING`,
    );
  },
};
