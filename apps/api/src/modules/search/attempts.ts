import {
  composePnu,
  coreName,
  roadAddressKey,
  searchKeyOf,
  searchPatternOf,
  type Lot,
  type RoadAddress,
  type SearchReadings,
} from "@piljido/domain";
import { DISTANCE, GROUP_SIZE } from "./hits.js";
import type { RegionFinder } from "./region-finder.js";
import type { Region } from "./regions.js";
import type { Lookup } from "./search.repository.js";

export interface Attempt {
  lookup: Lookup;
  /** How far this reading is from what was typed. */
  distance: number;
  /** Stations and zones have no PNU, so they are narrowed to these once found. */
  regions?: Region[];
}

/** A lot number without a dong is ranked among this many dongs, which is more than Seoul has. */
const DONGS_COMPARED = 500;

/** Six cities have a 중구. */
const NAMESAKES = 6;

/** Grams from a name's start are enough to find a rare one. */
const MOST_GRAMS = 10;

/** After a region, one letter or a bare number would match nearly everything in it. */
const TOO_VAGUE = /^(.|\d+(번지)?)$/;

/** The sub-number as typed, then those that one more digit would make: 37 gives 37-1, and 37-1 gives 37-10. */
function subNumbers(typed: number): { sub: number; distance: number }[] {
  const longer = [...Array(10).keys()]
    .map((digit) => typed * 10 + digit)
    .filter((sub) => sub > 0 && sub <= 9999);
  return [
    { sub: typed, distance: DISTANCE.whole },
    ...longer.map((sub) => ({ sub, distance: DISTANCE.start })),
  ];
}

function lotAttempts(place: string, lot: Lot, finder: RegionFinder): Attempt[] {
  const scopes = place
    ? finder
        .named(place)
        .slice(0, 2 * GROUP_SIZE)
        .map(({ region, isSpelledOut }) => ({
          prefix: region.prefix,
          isSpelledOut,
        }))
    : [{ prefix: "", isSpelledOut: true }];
  return scopes.flatMap(({ prefix, isSpelledOut }, at) =>
    subNumbers(lot.sub)
      .slice(0, at < NAMESAKES ? undefined : 1)
      .map(({ sub, distance }) => ({
        lookup: {
          by: "lot",
          key: composePnu("", { ...lot, sub }),
          prefix,
          among: sub === lot.sub ? DONGS_COMPARED : GROUP_SIZE,
        },
        distance: distance + (isSpelledOut ? 0 : DISTANCE.reworded),
      })),
  );
}

/** A road's own name can start like a region's, as 강남대로 does, so every split is tried. */
function roadAddressAttempts(
  address: RoadAddress,
  finder: RegionFinder,
): Attempt[] {
  const splits = finder
    .leading(address.place)
    .flatMap(({ regions, rest }) =>
      regions
        .slice(0, NAMESAKES)
        .map(({ prefix }) => ({ prefix, place: rest })),
    );
  return [{ prefix: "", place: address.place }, ...splits].flatMap(
    ({ prefix, place }) =>
      subNumbers(address.sub).map(({ sub, distance }) => ({
        lookup: {
          by: "key",
          kind: "roadAddress",
          key: roadAddressKey({ place, main: address.main, sub }),
          prefix,
        },
        distance,
      })),
  );
}

function nameAttempts(letters: string, regions?: Region[]): Attempt[] {
  const { grams, ...pattern } = searchPatternOf(letters);
  const core = coreName(letters);
  return (["building", "road", "station", "zone"] as const).flatMap((kind) => {
    const hasPnu = kind === "building" || kind === "road";
    const prefixes =
      hasPnu && regions ? regions.map(({ prefix }) => prefix) : [""];
    return prefixes.flatMap((prefix): Attempt[] => {
      const asTyped: Attempt = {
        lookup: {
          by: "name",
          kind,
          prefix,
          ...pattern,
          grams: grams.slice(0, MOST_GRAMS),
        },
        distance: regions ? DISTANCE.reworded : DISTANCE.whole,
        regions: hasPnu ? undefined : regions,
      };
      if (core === letters || kind === "station") return [asTyped];
      return [
        asTyped,
        {
          ...asTyped,
          lookup: { by: "key", kind, prefix, key: searchKeyOf(core) },
          distance: DISTANCE.reworded,
        },
      ];
    });
  });
}

/** A name can start like a region too, so 용산구 한남 3구역 is split at both its spaces. */
function namesInRegions(
  { letters, spaces }: SearchReadings,
  finder: RegionFinder,
): Attempt[] {
  return finder
    .leading(letters)
    .filter(
      ({ rest }) =>
        spaces.length === 0 || spaces.includes(letters.length - rest.length),
    )
    .filter(({ rest }) => !TOO_VAGUE.test(coreName(rest)))
    .slice(0, 2)
    .flatMap(({ regions, rest }) =>
      nameAttempts(rest, regions.slice(0, NAMESAKES)),
    );
}

export function attemptsFor(
  readings: SearchReadings,
  finder: RegionFinder,
): Attempt[] {
  const { pnu, lots, roadAddress, letters } = readings;
  if (pnu)
    return [{ lookup: { by: "pnu", key: pnu }, distance: DISTANCE.whole }];
  return [
    ...lots.flatMap(({ place, lot }) => lotAttempts(place, lot, finder)),
    ...(roadAddress ? roadAddressAttempts(roadAddress, finder) : []),
    ...nameAttempts(letters),
    ...namesInRegions(readings, finder),
  ];
}
