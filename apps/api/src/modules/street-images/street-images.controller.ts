import {
  Controller,
  Get,
  Header,
  Param,
  Query,
  StreamableFile,
} from "@nestjs/common";
import { ApiOperation, ApiProduces } from "@nestjs/swagger";
import type { NearestStreetImageDto } from "@piljido/domain";
import { IdPathDto } from "../../common/index.js";
import { NearestQueryDto } from "./dto/nearest-query.dto.js";
import { NEAR_METERS, StreetImagesService } from "./street-images.service.js";

@Controller("street-images")
export class StreetImagesController {
  constructor(private readonly images: StreetImagesService) {}

  @Get("nearest")
  @ApiOperation({
    summary: `The nearest street photo within ${NEAR_METERS} m`,
    description: "Gives `{ image }`, which is null where there is none.",
  })
  nearest(@Query() query: NearestQueryDto): Promise<NearestStreetImageDto> {
    return this.images.nearest(query);
  }

  // An id is a hash of the photo, so its bytes never change.
  @Get(":id")
  @Header("cache-control", "public, max-age=31536000, immutable")
  @ApiOperation({ summary: "A street photo" })
  @ApiProduces("image/jpeg")
  async photo(@Param() { id }: IdPathDto): Promise<StreamableFile> {
    return new StreamableFile(await this.images.jpeg(id), {
      type: "image/jpeg",
    });
  }
}
