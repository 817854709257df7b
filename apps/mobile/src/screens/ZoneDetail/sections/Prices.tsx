import { ZoneTrends } from "../../Zones/parts/ZoneTrends";
import type { SectionProps } from "./pieces";

export function Prices({ zone }: SectionProps) {
  return <ZoneTrends lines={[{ zone }]} />;
}
