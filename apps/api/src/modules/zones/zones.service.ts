import { Injectable, NotFoundException } from "@nestjs/common";
import {
  ASSUMED_RATE_PCT,
  daysBetween,
  isPermitArea,
  koreanDate,
  regulationsOf,
  stageDateOf,
  transferMayBeRestricted,
} from "@piljido/domain";
import type {
  ContractorDto,
  Entitlement,
  EntitlementEstimateDto,
  IsoDate,
  Page,
  PageQuery,
  ZoneDistrictDto,
  ZoneDto,
  ZoneLayerQuery,
  ZonesQuery,
  ZoneSummaryDto,
} from "@piljido/domain";
import { Database } from "../../infra/database/database.js";
import type { Reader } from "../../infra/database/reader.js";
import { EntitlementRepository } from "./entitlement.repository.js";
import { ZonesRepository, type ZoneRow } from "./zones.repository.js";

const FIRST_ESTIMATES = 20;

function asOfDay(
  { zone, facts, dong, peerMedianDays, peerCount }: ZoneRow,
  today: IsoDate,
): Omit<ZoneDto, "entitlement"> {
  const regulationDetails = regulationsOf({ ...zone, dong }, today);
  const regulations = [
    ...new Set(
      regulationDetails
        .filter(({ state }) => state === "inForce")
        .map(({ kind }) => kind),
    ),
  ];
  const isLive = zone.stage !== "completed" && zone.status !== "canceled";
  return {
    ...zone,
    ...facts,
    stageTime:
      isLive && zone.stageDate
        ? {
            days: daysBetween(zone.stageDate, today),
            peerMedianDays,
            peerCount,
          }
        : null,
    permitArea: isPermitArea(regulationDetails),
    regulations,
    regulationDetails,
    transferMayBeRestricted: transferMayBeRestricted(
      zone,
      regulationDetails.some(({ kind }) => kind === "speculationZone"),
      stageDateOf(zone, "implementationApproved"),
    ),
  };
}

@Injectable()
export class ZonesService {
  constructor(
    private readonly database: Database,
    private readonly zones: ZonesRepository,
    private readonly entitlements: EntitlementRepository,
  ) {}

  list(query: ZonesQuery): Promise<Page<ZoneSummaryDto>> {
    return this.zones.list(query);
  }

  layer(query: ZoneLayerQuery): Promise<Buffer> {
    return this.zones.layer(query);
  }

  contractors(query: PageQuery): Promise<Page<ContractorDto>> {
    return this.zones.contractors(query);
  }

  districts(query: PageQuery): Promise<Page<ZoneDistrictDto>> {
    return this.zones.districts(query);
  }

  detail(alias: string): Promise<ZoneDto> {
    return this.database.snapshot(async (reader) => {
      const row = await this.zones.detail(
        reader,
        await this.currentId(reader, alias),
      );
      return {
        ...asOfDay(row, koreanDate(new Date())),
        entitlement: await this.entitlement(reader, row),
      };
    });
  }

  estimates(
    alias: string,
    query: PageQuery & { pnu?: string },
  ): Promise<Page<EntitlementEstimateDto>> {
    return this.database.snapshot(async (reader) =>
      this.entitlements.estimates(
        reader,
        await this.currentId(reader, alias),
        query,
      ),
    );
  }

  private async currentId(reader: Reader, alias: string): Promise<string> {
    const id = await this.zones.currentId(reader, alias);
    if (!id) throw new NotFoundException("No zone has this id");
    return id;
  }

  private async entitlement(
    reader: Reader,
    { zone, facts }: ZoneRow,
  ): Promise<Entitlement | null> {
    const estimates = await this.entitlements.estimates(reader, zone.id, {
      limit: FIRST_ESTIMATES,
    });
    const [first] = estimates.items;
    if (!first) return null;
    return {
      asOf: first.asOf,
      proportionalRatePct: facts.proportionalRatePct ?? ASSUMED_RATE_PCT,
      rateIsAssumed: !facts.proportionalRatePct,
      estimates,
      premiums: await this.entitlements.premiums(reader, zone.id),
      accuracy: await this.entitlements.accuracy(reader),
    };
  }
}
