import type { Step } from "../pipeline/step.js";
import { FACTS, PRICES } from "./stages.js";

const FACT_NAMES = Object.keys(FACTS.columns).filter((name) => name !== "pnu");
const eachFact = (sql: (name: string) => string) => FACT_NAMES.map(sql).join();
const NEWEST_FACTS = eachFact(
  (name) => `greatest(known.${name}, excluded.${name})`,
);

export const linkFacts: Step = {
  title: "Linking land characteristics",
  async run(context) {
    if (!context.hasRows(FACTS)) return;
    await context.markChangedBy(
      "parcels",
      `WITH written AS (
         INSERT INTO land_fact AS known (pnu, ${FACT_NAMES.join()})
         SELECT pnu, ${eachFact((name) => `max(${name})`)} FROM ${FACTS.table} GROUP BY pnu ORDER BY pnu
         ON CONFLICT (pnu) DO UPDATE SET (${FACT_NAMES.join()}) = (${NEWEST_FACTS})
         WHERE (${eachFact((name) => `known.${name}`)}) IS DISTINCT FROM (${NEWEST_FACTS})
         RETURNING pnu)
       SELECT DISTINCT left(pnu, 10) AS dong_code FROM written`,
    );
  },
};

export const linkPrices: Step = {
  title: "Linking land prices",
  async run(context) {
    if (!context.hasRows(PRICES)) return;
    await context.markChangedBy(
      "prices",
      `WITH written AS (
         INSERT INTO land_price AS known (pnu, year, month, is_first_hand, edition, won_per_m2)
         SELECT DISTINCT ON (pnu, year, month) pnu, year, month, is_first_hand, coalesce(edition, '-infinity'), won_per_m2
         FROM ${PRICES.table} ORDER BY pnu, year, month, is_first_hand DESC, edition DESC NULLS LAST, won_per_m2 DESC
         ON CONFLICT (pnu, year, month) DO UPDATE
         SET (is_first_hand, edition, won_per_m2) = (excluded.is_first_hand, excluded.edition, excluded.won_per_m2)
         WHERE (excluded.is_first_hand, excluded.edition, excluded.won_per_m2) > (known.is_first_hand, known.edition, known.won_per_m2)
         RETURNING pnu)
       SELECT DISTINCT left(pnu, 10) AS dong_code FROM written`,
    );
  },
};
