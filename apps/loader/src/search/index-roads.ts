import type { Queryable } from "@piljido/database";
import { dongCodeOf, parseSearchQuery, roadAddressKey } from "@piljido/domain";
import { groupBy } from "../collections.js";
import { entriesOf, replaceEntries, type Entry } from "./entries.js";

interface Address extends Entry {
  road: string;
}

/** The road in a full address, which some sources write as 학동로 2길. */
const ROAD =
  /(?<=^| )\S{1,20}?(?:로|길|거리)(?: ?\d+[가-힣]{0,2}길)?(?= ?(?:지하 ?)?\d[\d-]*(?:$|[ ,(]))/;

function addressOf(pnu: string, fullAddress: string): Address[] {
  const found = ROAD.exec(fullAddress);
  const address =
    found && parseSearchQuery(fullAddress.slice(found.index)).roadAddress;
  if (!address) return [];
  const road = found[0].replace(" ", "");
  const title = `${road} ${address.main}${address.sub ? `-${address.sub}` : ""}`;
  return [
    {
      key: roadAddressKey(address),
      rank: 0,
      target: pnu,
      title,
      grams: [],
      road,
    },
  ];
}

/** A road is listed once in each dong, at the middle one of its addresses there. */
function roadEntries(addresses: Address[]): Entry[] {
  return [
    ...groupBy(
      addresses,
      ({ target, road }) => dongCodeOf(target) + road,
    ).values(),
  ].flatMap((stretch) => {
    const middle = stretch[stretch.length >> 1];
    return middle
      ? entriesOf({
          target: middle.target,
          title: middle.road,
          weight: Math.floor(Math.log2(stretch.length)),
        })
      : [];
  });
}

export async function indexRoads(
  db: Queryable,
  dongs: string[],
): Promise<void> {
  const { rows } = await db.query<{ pnu: string; road_address: string }>(
    `SELECT pnu, road_address FROM unnest($1::text[]) AS dong,
     LATERAL (SELECT DISTINCT pnu, road_address FROM building WHERE in_dong(pnu, dong) AND road_address IS NOT NULL AND retired_on IS NULL) found,
     LATERAL (SELECT point FROM parcel WHERE pnu = found.pnu LIMIT 1) lot
     ORDER BY ST_X(point), pnu, road_address`,
    [dongs],
  );
  const addresses = rows.flatMap((row) => addressOf(row.pnu, row.road_address));
  await replaceEntries(db, "roadAddress", dongs, addresses);
  await replaceEntries(db, "road", dongs, roadEntries(addresses));
}
