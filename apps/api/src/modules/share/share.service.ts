import { Injectable, NotFoundException } from "@nestjs/common";
import { ApiConfig } from "../../config.js";
import { toDealDto } from "../deals/deal-row.js";
import { ParcelsService } from "../parcels/parcels.service.js";
import { parcelCard, zoneCard, type Card } from "./cards.js";
import { renderPage } from "./page.js";
import { ShareRepository } from "./share.repository.js";
import { WORDING, type Language } from "./wording.js";

@Injectable()
export class ShareService {
  constructor(
    private readonly parcels: ParcelsService,
    private readonly share: ShareRepository,
    private readonly config: ApiConfig,
  ) {}

  async parcelPage(pnu: string, language: Language): Promise<string> {
    const parcel = await this.parcels.get(pnu);
    const { sale } = await this.share.latestSale(parcel.pnu);
    return this.page(
      parcelCard(parcel, sale && toDealDto(sale), WORDING[language]),
      `parcel/${parcel.pnu}`,
      language,
    );
  }

  async zonePage(id: string, language: Language): Promise<string> {
    const { zone } = (await this.share.zone(id)) ?? {};
    if (!zone) throw new NotFoundException();
    return this.page(
      zoneCard(zone, WORDING[language]),
      `zone/${encodeURIComponent(zone.id)}`,
      language,
    );
  }

  private async page(
    card: Card,
    path: string,
    language: Language,
  ): Promise<string> {
    const { isSample } = await this.share.publication();
    return renderPage(card, {
      language,
      path,
      isSample,
      publicUrl: this.config.publicUrl,
    });
  }
}
