import { Injectable } from "@nestjs/common";
import type { MetaDto } from "@piljido/domain";
import { ApiConfig } from "../../config.js";
import { MetaRepository } from "./meta.repository.js";

@Injectable()
export class MetaService {
  constructor(
    private readonly meta: MetaRepository,
    private readonly config: ApiConfig,
  ) {}

  async get(): Promise<MetaDto> {
    return { ...(await this.meta.read()), publicUrl: this.config.publicUrl };
  }
}
