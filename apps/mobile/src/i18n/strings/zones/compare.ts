import { defineStrings } from "../../defineStrings";

export const compare = defineStrings({
  en: {
    add: "Add to compare",
    remove: "Remove from compare",
    addNamed: "Compare {{name}}",
    removeNamed: "Remove {{name}}",
    removeShort: "Remove",
    added: "Added to compare ({{zones}} of {{max}})",
    open: "Compare",
    empty: "No zones to compare yet",
    emptyAdvice:
      "Add two to {{max}} zones with the + beside a zone, or from its page.",
    addZone: "Add a zone",
    oneMore: "Add one more zone to compare side by side.",
    chosen: "{{zones}} of {{max}} zones",
    allAlike: "All: {{words}}",
    notCharted: "No line of this type and basis: {{names}}",
    mixedBases:
      "These prices differ in type or basis, so they cannot be compared directly. The chart shows one basis at a time.",
    fileName: "Zone comparison",
    item: "Item",
    unit: "Unit",
    basisOf: "{{item}} (basis)",
  },
  ko: {
    add: "비교에 담기",
    remove: "비교에서 빼기",
    addNamed: "{{name}} 비교",
    removeNamed: "{{name}} 빼기",
    removeShort: "빼기",
    added: "비교에 담았어요 ({{zones}}/{{max}})",
    open: "비교하기",
    empty: "비교할 구역이 아직 없어요",
    emptyAdvice:
      "목록의 + 버튼이나 구역 상세에서 2~{{max}}개 구역을 담아 보세요.",
    addZone: "구역 담기",
    oneMore: "구역을 하나 더 담으면 나란히 비교할 수 있어요.",
    chosen: "{{zones}}/{{max}}개 구역",
    allAlike: "모두 {{words}}",
    notCharted: "이 유형·기준의 추이가 없는 구역: {{names}}",
    mixedBases:
      "구역마다 유형이나 면적 기준이 달라 평당가를 그대로 비교할 수 없어요. 차트는 한 가지 기준만 보여줘요.",
    fileName: "구역 비교",
    item: "항목",
    unit: "단위",
    basisOf: "{{item}} (근거)",
  },
});
