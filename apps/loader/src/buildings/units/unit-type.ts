import type { PropertyType } from "@piljido/domain";

/** 공동주택구분코드: 아파트, 연립 and 다세대. */
export const HOUSING_KINDS: Partial<Record<string, PropertyType>> = {
  1: "apartment",
  3: "villa",
  5: "villa",
};

const USE_CODES: [PropertyType, RegExp][] = [
  ["apartment", /^02001$/],
  ["villa", /^0200[23]$/],
  ["officetel", /^14202$/],
  ["knowledgeCenter", /^17/],
  ["commercialUnit", /^(?:0[347]|14|Z[36])/],
];

export function typeOfUse(useCode = ""): PropertyType | undefined {
  return USE_CODES.find(([, codes]) =>
    codes.test(useCode.padStart(5, "0")),
  )?.[0];
}
