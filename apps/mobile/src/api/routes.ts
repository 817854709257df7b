import type * as Api from "@piljido/domain";

type NoParams = Record<string, never>;
type ByPnu = { pnu: string };
type ById = { id: string };

/** Each route's parameters, from its path and its query alike, and its reply. */
interface Routes {
  health: [NoParams, unknown];
  meta: [NoParams, Api.MetaDto];
  markers: [Api.MarkersQuery, Api.MarkersDto];
  parcelLayer: [{ bbox: Api.Bbox }, Api.ParcelLayerDto];
  baseLayer: [{ bbox: Api.Bbox; zoom: number }, Api.BaseLayerDto];
  zoneLayer: [Api.ZoneLayerQuery, Api.ZoneLayerDto];
  areaAges: [{ polygon: Api.LngLat[] }, Api.AreaAgesDto];
  parcel: [ByPnu, Api.ParcelDto];
  parcelUnits: [ByPnu, Api.ParcelUnitsDto];
  jeonseRatio: [ByPnu & Api.JeonseRatioQuery, Api.JeonseRatioDto];
  comparables: [ByPnu & Api.ComparablesQuery, Api.ComparablesDto];
  unit: [ById, Api.UnitDto];
  deals: [Api.DealsQuery, Api.Page<Api.DealDto>];
  zones: [Api.ZonesQuery, Api.Page<Api.ZoneSummaryDto>];
  zone: [ById, Api.ZoneDto];
  zoneEstimates: [
    ById & Partial<ByPnu> & Api.PageQuery,
    Api.Page<Api.EntitlementEstimateDto>,
  ];
  contractors: [Api.PageQuery, Api.Page<Api.ContractorDto>];
  districts: [Api.PageQuery, Api.Page<Api.ZoneDistrictDto>];
  rankings: [{ tab: Api.RankingTab } & Api.RankingQuery, Api.RankingDto];
  newDeals: [{ kind: Api.NewDealKind } & Api.NewDealsQuery, Api.NewDealsDto];
  themeCases: [Api.ThemeCasesQuery, Api.ThemeCasesDto];
  themePoi: [Api.ThemePoiQuery, Api.ThemePoiDto];
  search: [{ q: string }, Api.SearchDto];
  streetImage: [{ lat: number; lng: number }, Api.NearestStreetImageDto];
}

export type Route = keyof Routes;
export type Params<Name extends Route> = Routes[Name][0];
export type Reply<Name extends Route> = Routes[Name][1];
export type PagedRoute = {
  [Name in Route]: Reply<Name> extends Api.Page<unknown> ? Name : never;
}[Route];

const PATHS: Record<Route, string> = {
  health: "/health",
  meta: "/meta",
  markers: "/markers",
  parcelLayer: "/layers/parcels",
  baseLayer: "/layers/base",
  zoneLayer: "/layers/zones",
  areaAges: "/layers/age",
  parcel: "/parcels/{pnu}",
  parcelUnits: "/parcels/{pnu}/units",
  jeonseRatio: "/parcels/{pnu}/jeonse-ratio",
  comparables: "/parcels/{pnu}/comparables",
  unit: "/units/{id}",
  deals: "/deals",
  zones: "/zones",
  zone: "/zones/{id}",
  zoneEstimates: "/zones/{id}/estimates",
  contractors: "/zones/contractors",
  districts: "/zones/districts",
  rankings: "/rankings/{tab}",
  newDeals: "/new-deals/{kind}",
  themeCases: "/themes/cases",
  themePoi: "/themes/poi",
  search: "/search",
  streetImage: "/street-images/nearest",
};

/** An old answer to these would mislead, so they offer a retry instead. */
export function isLiveOnly(route: Route): boolean {
  return route === "search" || route === "newDeals";
}

/** Lists are joined by commas, and lists of points by semicolons. */
function encode(value: unknown): string {
  if (Array.isArray(value))
    return value.map(encode).join(Array.isArray(value[0]) ? "%3B" : ",");
  const isScalar =
    typeof value === "string" ||
    typeof value === "number" ||
    typeof value === "boolean";
  return isScalar ? encodeURIComponent(value) : "";
}

/** Equal requests get equal paths, which makes the path their cache key. Empty values are left out. */
export function pathOf<Name extends Route>(
  route: Name,
  params: Params<Name>,
): string {
  let path: string = PATHS[route];
  const query: string[] = [];
  for (const [name, value] of Object.entries(params)) {
    const text = encode(value);
    if (path.includes(`{${name}}`)) path = path.replace(`{${name}}`, text);
    else if (text !== "") query.push(`${name}=${text}`);
  }
  return query.length > 0 ? `${path}?${query.sort().join("&")}` : path;
}
