import {
  applyDecorators,
  Controller,
  Get,
  Header,
  Param,
  Query,
  StreamableFile,
  UseFilters,
} from "@nestjs/common";
import { ApiOperation, ApiProduces } from "@nestjs/swagger";
import { IdPathDto, PnuPathDto } from "../../common/index.js";
import { ShareQueryDto } from "./dto/share-query.dto.js";
import { MissingPageFilter } from "./missing-page.filter.js";
import { PAGE_HEADERS } from "./page-style.js";
import { PREVIEW_IMAGE } from "./preview-image.js";
import { ShareService } from "./share.service.js";

function SendsPage(subject: string): MethodDecorator {
  return applyDecorators(
    ApiOperation({
      summary: `A shared ${subject}'s web page, with a preview card and a link into the app`,
    }),
    ApiProduces("text/html"),
    ...Object.entries(PAGE_HEADERS).map(([name, value]) => Header(name, value)),
  );
}

@Controller("s")
@UseFilters(MissingPageFilter)
export class ShareController {
  constructor(private readonly share: ShareService) {}

  @Get("parcel/:pnu")
  @SendsPage("parcel")
  parcel(
    @Param() { pnu }: PnuPathDto,
    @Query() { lang = "ko" }: ShareQueryDto,
  ): Promise<string> {
    return this.share.parcelPage(pnu, lang);
  }

  @Get("zone/:id")
  @SendsPage("zone")
  zone(
    @Param() { id }: IdPathDto,
    @Query() { lang = "ko" }: ShareQueryDto,
  ): Promise<string> {
    return this.share.zonePage(id, lang);
  }

  @Get(PREVIEW_IMAGE.name)
  @Header("cache-control", "public, max-age=86400")
  @ApiOperation({ summary: "The picture on a shared page's preview card" })
  @ApiProduces("image/png")
  previewImage(): StreamableFile {
    return new StreamableFile(PREVIEW_IMAGE.bytes, { type: "image/png" });
  }
}
