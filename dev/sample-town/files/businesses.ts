import type { IsoDate } from "@piljido/domain";
import {
  licensedBusinessTable,
  project,
  shopTable,
} from "@piljido/file-writers";
import { undashed, yearsBefore } from "../figures.js";
import { cycle, times } from "../lists.js";
import { lngLatOf } from "../plan/ground.js";
import { DISTRICT, NAME_STEMS, PROVINCE } from "../plan/places.js";
import { randomFor } from "../random.js";
import { KINDS } from "../town/building-kinds.js";
import { lotAddressOf, roadAddressOf } from "../town/parcels.js";
import type { Site } from "../town/sites.js";
import type { Town } from "../town/town.js";
import { editionOf, type Files } from "./files.js";

type Trade = [
  code: string,
  major: string,
  middle: string,
  minor: string,
  sign: string,
];

const HOTEL: Trade = ["I10101", "숙박", "일반 숙박", "호텔/리조트", "호텔"];
const STREET_TRADES: Trade[] = [
  ["I21201", "음식", "비알코올", "카페", "커피"],
  ["I20101", "음식", "한식", "백반/한정식", "식당"],
  ["G20405", "소매", "종합 소매", "편의점", "편의점"],
  ["G21501", "소매", "의약·화장품 소매", "약국", "약국"],
  ["L10203", "부동산", "부동산 서비스", "부동산 중개/대리업", "공인중개사"],
];
const UPSTAIRS_TRADES: Trade[] = [
  ["Q10201", "보건의료", "의원", "내과/소아과 의원", "내과의원"],
  ["P10501", "교육", "일반 교육", "입시·교과학원", "수학학원"],
  ["M10402", "과학·기술", "회계·세무", "세무사", "세무회계"],
  ["Q10210", "보건의료", "의원", "치과의원", "치과의원"],
  ["M10301", "과학·기술", "법무관련", "변호사", "법률사무소"],
  ["S20701", "수리·개인", "이용·미용", "미용실", "헤어"],
];

function tenantsOf(
  site: Site,
  isFull: boolean,
): { trade: Trade; floor?: number }[] {
  if (site.kind === KINDS.hotel) return [{ trade: HOTEL }];
  if (site.kind.type !== "commercial" && site.kind !== KINDS.mall) return [];
  const random = randomFor(`tenants ${site.parcel.pnu}`);
  const first = isFull ? 0 : random.whole(0, UPSTAIRS_TRADES.length);
  const upstairs = times(cycle(site.buildings, 0).floors - 1, (index) => ({
    trade: cycle(UPSTAIRS_TRADES, first + index),
    floor: index + 2,
  }));
  return [
    {
      trade: cycle(STREET_TRADES, first),
      floor: isFull || random.chance(0.8) ? 1 : undefined,
    },
    ...upstairs.filter(() => isFull || random.chance(0.22)),
  ];
}

function shops(town: Town): Buffer {
  const tenants = town.standing.flatMap((site) =>
    tenantsOf(site, site.parcel === town.roles.shopBuilding).map((tenant) => ({
      site,
      ...tenant,
    })),
  );
  return shopTable(
    tenants.map(
      (
        {
          site: { parcel, name },
          trade: [code, major, middle, minor, sign],
          floor,
        },
        index,
      ) => {
        const [lng, lat] = lngLatOf(parcel.middle);
        return {
          상가업소번호: `MA0101${DISTRICT.code}${100_000_000 + index}`,
          상호명: `${cycle(NAME_STEMS, index)}${sign}`,
          상권업종대분류코드: code.slice(0, 2),
          상권업종대분류명: major,
          상권업종중분류코드: code.slice(0, 4),
          상권업종중분류명: middle,
          상권업종소분류코드: code,
          상권업종소분류명: minor,
          시도코드: PROVINCE.code,
          시도명: PROVINCE.name,
          시군구코드: DISTRICT.code,
          시군구명: DISTRICT.name,
          법정동코드: parcel.dong.code,
          법정동명: parcel.dong.name,
          지번코드: parcel.pnu,
          지번주소: lotAddressOf(parcel),
          건물명: name,
          도로명주소: roadAddressOf(parcel),
          층정보: floor,
          경도: lng,
          위도: lat,
        };
      },
    ),
  );
}

function agencies({ standing }: Town, today: IsoDate): Buffer {
  const offices = standing
    .filter(({ kind }) => kind === KINDS.office)
    .filter((_, index) => index % 2 === 0);
  return licensedBusinessTable(
    offices.map(({ parcel, ageYears }, index) => {
      const [x, y] = project(lngLatOf(parcel.middle), 5174);
      const isClosed = index % 7 === 6;
      return {
        개방자치단체코드: "3990000",
        관리번호: `CDFF${3_990_000_000 + index}`,
        인허가일자: yearsBefore(today, Math.min(ageYears, 8) / 2),
        영업상태코드: isClosed ? "03" : "01",
        영업상태명: isClosed ? "폐업" : "영업/정상",
        지번주소: lotAddressOf(parcel),
        도로명주소: roadAddressOf(parcel),
        사업장명: `${cycle(NAME_STEMS, index)}엔터테인먼트`,
        "좌표정보(X)": x.toFixed(3),
        "좌표정보(Y)": y.toFixed(3),
        문화체육업종명: "대중문화예술기획업",
      };
    }),
  );
}

export function businessFiles(town: Town, today: IsoDate): Files {
  return {
    [`상가(상권)정보_서울_${undashed(editionOf(today)).slice(0, 6)}.csv`]:
      shops(town),
    "대중문화예술기획업.csv": agencies(town, today),
  };
}
