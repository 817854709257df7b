import { CASE_KINDS } from "@piljido/domain";
import type { CaseKind, ThemeCasesQuery } from "@piljido/domain";
import {
  DongParam,
  EnumParam,
  PageQueryDto,
  YearParam,
} from "../../../common/index.js";
import { ParsedParam, Refusal } from "../../../common/query/param.js";

const REGION = /^\d{2,10}$/;

export class CasesQueryDto extends PageQueryDto implements ThemeCasesQuery {
  @EnumParam(CASE_KINDS)
  readonly kind?: CaseKind;

  @YearParam({ description: "The year of the later sale." })
  readonly year?: number;

  @DongParam()
  readonly dong?: string;

  @ParsedParam(
    (text) =>
      REGION.test(text) ? text : new Refusal("must be 2 to 10 digits"),
    { type: String, pattern: REGION.source },
    {
      description: "What the PNUs of a province, district or dong start with.",
    },
  )
  readonly region?: string;
}
