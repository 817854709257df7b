export const DONG = "1199010100";

export const REGION = {
  code: DONG,
  name: "서울특별시 가람구 나루동",
  sido: "서울특별시",
  district: "가람구",
  place_name: "나루동",
  is_abolished: false,
};

export function pnuOf(main: number, dong = DONG) {
  return `${dong}1${String(main).padStart(4, "0")}0000`;
}

export function point(lng: number, lat: number) {
  return `SRID=4326;POINT(${lng} ${lat})`;
}

export function square(lng: number, lat: number, half = 0.0001) {
  const [w, s, e, n] = [lng - half, lat - half, lng + half, lat + half];
  return `SRID=4326;POLYGON((${w} ${s},${e} ${s},${e} ${n},${w} ${n},${w} ${s}))`;
}

export function parcelRow(
  pnu: string,
  {
    lng = 127,
    lat = 37.5,
    ...columns
  }: { lng?: number; lat?: number; [column: string]: unknown } = {},
) {
  return {
    pnu,
    point: point(lng, lat),
    geom: square(lng, lat),
    area_m2: 200,
    area_is_registered: true,
    ...columns,
  };
}

let dealCount = 0;

export function dealRow(
  pnu: string | null,
  columns: Record<string, unknown> = {},
) {
  return {
    id: `deal-${String(++dealCount).padStart(6, "0")}`,
    pnu,
    dong_code: pnu?.slice(0, 10) ?? DONG,
    dong_name: REGION.place_name,
    property_type: "apartment",
    deal_type: "sale",
    contract_date: "2026-06-15",
    confirmed_on: "2026-06-15",
    price_won: 500_000_000,
    area_m2: 50,
    is_share: false,
    is_direct: false,
    is_bulk: false,
    is_canceled: false,
    on_map: pnu !== null,
    placement: pnu ? "reported" : "unplaced",
    ...columns,
  };
}

export function zoneRow(id: string, columns: Record<string, unknown> = {}) {
  return {
    id,
    name: "나루1",
    sido: REGION.sido,
    district: REGION.district,
    project_type: "redevelopment",
    method: "redevelopment",
    stage: "association",
    status: "active",
    ...columns,
  };
}

export function dongSummaryRow(columns: Record<string, unknown> = {}) {
  const counts =
    "parcels buildings deals canceled reported inferred unplaced off_map marked_parcels".split(
      " ",
    );
  return {
    dong_code: DONG,
    ...Object.fromEntries(counts.map((name) => [name, 0])),
    ...columns,
  };
}
