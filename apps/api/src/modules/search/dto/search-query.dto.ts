import { TextParam } from "../../../common/index.js";

export class SearchQueryDto {
  @TextParam({
    description:
      "An address, lot number, PNU, or the name of a building, station or zone.",
  })
  readonly q?: string;
}
