import { LIMITS, polygonAreaM2 } from "@piljido/domain";
import { Text } from "../../../components";
import { useFormat, useT } from "../../../i18n";
import {
  drawingFault,
  isFull,
  runningMeters,
  type Drawing,
} from "../../../map/drawing";
import { AreaAges } from "./AreaAges";

export function ToolResult({ drawing }: { drawing: Drawing }) {
  const t = useT();
  const format = useFormat();
  const { tool, vertices, closed } = drawing;
  const fault = drawingFault(drawing);

  if (vertices.length < (tool === "distance" ? 2 : 3))
    return <Text color="secondary">{t(`map.tool.hint.${tool}`)}</Text>;
  if (fault) {
    return (
      <>
        <Text variant="heading" color="danger">
          {t(`map.tool.${fault}`, { max: LIMITS.polygonKm2 })}
        </Text>
        <Text variant="caption" color="muted">
          {t(`map.tool.${fault}Advice`)}
        </Text>
      </>
    );
  }
  if (tool === "ages" && closed) return <AreaAges polygon={vertices} />;

  const length = format.distance(runningMeters(drawing).at(-1) ?? 0);
  const notes = {
    distance: t("map.tool.straightLines", { points: vertices.length }),
    area: t("map.tool.perimeter", { length }),
    ages: t("map.tool.hint.ages"),
  };
  return (
    <>
      <Text variant="title">
        {tool === "distance"
          ? length
          : format.area(Math.round(polygonAreaM2(vertices)))}
      </Text>
      <Text variant="caption" color="muted">
        {isFull(drawing)
          ? t("map.tool.full", { max: LIMITS.polygonVertices })
          : notes[tool]}
      </Text>
    </>
  );
}
