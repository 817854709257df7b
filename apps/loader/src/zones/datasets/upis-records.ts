import { required, textOrNull } from "../../values/text.js";
import { readArea, readNoticeId } from "./cells.js";
import { zoneTable } from "./zone-dataset.js";

export const upisRecords = zoneTable("upis-records", {
  required: {
    change: "조서유형(구분)",
    address: "위치명",
    name: "지역명",
    area: "면적변경후",
    notice: "결정고시관리코드",
  },
  optional: { formerArea: "면적기정" },
  read: (row) => ({
    record: {
      name: row.name,
      address: row.address,
      areaM2: readArea(row.area) ?? readArea(row.formerArea),
      ...readNoticeId(row.notice),
      isAbolition: ["폐지", "실효"].includes(
        required(textOrNull(row.change), "the record type"),
      ),
    },
  }),
});
