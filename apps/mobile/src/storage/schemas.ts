import {
  DEAL_TYPES,
  MAX_COMPARED_ZONES,
  PROJECT_TYPES,
  PROPERTY_TYPES,
  SEARCH_KINDS,
  STAGES,
  THEMES,
  ZONE_STATUSES,
  type DealFilter,
  type SearchItem,
  type ZoneFilter,
} from "@piljido/domain";
import { Appearance } from "react-native";
import { z } from "zod";

export const MAX_NAME_LENGTH = 40;

/** What a user may call a bookmark or a preset. */
export const nameSchema = z
  .string()
  .normalize()
  .trim()
  .min(1)
  .max(MAX_NAME_LENGTH);

/** A list that loses only its damaged items. */
function soundItems<Item>(item: z.ZodType<Item>) {
  return z
    .array(item.nullable().catch(null))
    .catch([])
    .transform((items) => items.filter((each) => each !== null));
}

/** Each field falls back alone, so parsing `{}` gives the defaults. */
export const settingsSchema = z.object({
  mapStyle: z
    .enum(["light", "dark", "satellite"])
    .catch(() => (Appearance.getColorScheme() === "dark" ? "dark" : "light")),
  language: z.enum(["device", "ko", "en"]).catch("device"),
  areaUnit: z.enum(["m2", "pyeong"]).catch("m2"),
  redevMode: z.boolean().catch(false),
  activeLayer: z
    .enum(["none", "landPrice", "age", "use", "slope"])
    .catch("none"),
  cadastral: z.boolean().catch(false),
  themeOverlays: soundItems(z.enum(THEMES)).default([]),
  legendFolded: z.boolean().catch(false),
  lastCamera: z
    .object({
      center: z.tuple([
        z.number().min(-180).max(180),
        z.number().min(-90).max(90),
      ]),
      zoom: z.number().min(0).max(24),
    })
    .nullable()
    .catch(null),
});
export type Settings = z.infer<typeof settingsSchema>;

export type Filters = ZoneFilter & DealFilter;

const bound = z.number().nonnegative();

export const filtersSchema: z.ZodType<Filters> = z
  .object({
    districts: z.array(z.string()),
    stages: z.array(z.enum(STAGES)),
    statuses: z.array(z.enum(ZONE_STATUSES)),
    projectTypes: z.array(z.enum(PROJECT_TYPES)),
    contractors: z.array(z.string()),
    householdsMin: bound,
    householdsMax: bound,
    generalUnitsMin: bound,
    generalUnitsMax: bound,
    memberUnitsMin: bound,
    memberUnitsMax: bound,
    types: z.array(z.enum(PROPERTY_TYPES)),
    dealTypes: z.array(z.enum(DEAL_TYPES)),
    from: bound,
    to: bound,
  } satisfies Record<keyof Filters, z.ZodType>)
  .partial();

export const compareSchema = z.object({
  zoneIds: soundItems(z.string()).transform((ids) =>
    [...new Set(ids)].slice(0, MAX_COMPARED_ZONES),
  ),
});

const searchItemSchema: z.ZodType<SearchItem> = z.object({
  id: z.string(),
  kind: z.enum(SEARCH_KINDS),
  title: z.string(),
  subtitle: z.string().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  zoom: z.number(),
  pnu: z.string().nullable(),
  zoneId: z.string().nullable(),
});

export const recentSearchesSchema = z.object({
  items: soundItems(searchItemSchema),
});

/** What a parcel or zone showed when the user last looked. */
const snapshotSchema = z.object({
  deals: z.object({ total: z.number(), canceled: z.number() }).nullable(),
  /** The first page of the deals, newest first. */
  dealIds: z.array(z.string()).optional(),
  zones: z.array(
    z.object({
      id: z.string(),
      stage: z.enum(STAGES),
      status: z.enum(ZONE_STATUSES),
    }),
  ),
});
export type Snapshot = z.infer<typeof snapshotSchema>;

export const bookmarkSchema = z.object({
  id: z.string(),
  targetType: z.enum(["parcel", "zone"]),
  targetId: z.string().min(1),
  label: z.string(),
  createdAt: z.iso.datetime(),
  seen: snapshotSchema.nullable().catch(null),
});
export type Bookmark = z.infer<typeof bookmarkSchema>;

export const presetSchema = z.object({
  id: z.string(),
  name: nameSchema,
  criteria: filtersSchema,
  createdAt: z.iso.datetime(),
});
export type FilterPreset = z.infer<typeof presetSchema>;
