import { IntersectionType } from "@nestjs/swagger";
import { NEW_DEAL_KINDS } from "@piljido/domain";
import type { IsoDate, NewDealKind, NewDealsQuery } from "@piljido/domain";
import { DateParam, DealFilterDto, EnumParam } from "../../../common/index.js";
import { ZonePageQueryDto } from "../../zones/dto/zone-queries.dto.js";

export class NewDealsPathDto {
  @EnumParam(NEW_DEAL_KINDS, { required: true })
  readonly kind: NewDealKind;
}

export class NewDealsQueryDto
  extends IntersectionType(ZonePageQueryDto, DealFilterDto)
  implements NewDealsQuery
{
  @DateParam({ description: "Today in Korea by default." })
  readonly date?: IsoDate;
}
