import { groupBy } from "../../collections.js";
import { dongKey, dongOfLot, lotKeyOf } from "./addresses.js";
import type { Region } from "./model.js";

/** Project tables name a city without its wards. */
export function cityOf(district: string): string {
  return district
    .replace(/^(서울(특별시|시)?|경기도?)\s+/, "")
    .replace(/\s.*|(?<=..시).+구$/, "");
}

function placeKey({ placeName }: Region): string {
  return dongKey(placeName?.split(" ").at(-1) ?? "");
}

/** Looks regions up by code and by name. Where two share a name, the first given wins. */
export class Places {
  private readonly byCode: Map<string, Region>;
  private readonly byName: Map<string, Region[]>;

  constructor(regions: Region[]) {
    this.byCode = new Map(
      regions.flatMap((region) => [
        [region.code, region] as const,
        [region.code.slice(0, 5), region] as const,
      ]),
    );
    this.byName = groupBy(
      regions,
      (region) =>
        region.placeName && `${cityOf(region.district)} ${placeKey(region)}`,
    );
  }

  /** Takes a district's five digits or a dong's ten. */
  region(code: string | null | undefined): Region | undefined {
    return this.byCode.get(code ?? "");
  }

  city(code: string | null | undefined): string | undefined {
    const region = this.region(code?.slice(0, 5));
    return region && cityOf(region.district);
  }

  dongKey(code: string): string | undefined {
    const region = this.region(code);
    return region?.placeName ? placeKey(region) : undefined;
  }

  dongOf(city: string, lot: string): Region | undefined {
    return this.byName.get(`${city} ${dongOfLot(lot)}`)?.[0];
  }

  pnuOf(city: string, lot: string): string | undefined {
    const dong = this.dongOf(city, lot);
    return dong && dong.code + lotKeyOf(lot);
  }
}
