import { CASE_KINDS } from "@piljido/domain";
import type { CaseKind, ThemeCasesQuery } from "@piljido/domain";
import {
  DongParam,
  EnumParam,
  PageQueryDto,
  YearParam,
} from "../../../common/index.js";

export class CasesQueryDto extends PageQueryDto implements ThemeCasesQuery {
  @EnumParam(CASE_KINDS)
  readonly kind?: CaseKind;

  @YearParam({ description: "The year of the later sale." })
  readonly year?: number;

  @DongParam()
  readonly dong?: string;
}
