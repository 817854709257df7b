import { ZoneTrends } from "../../../components/zones/ZoneTrends";
import type { SectionProps } from "./pieces";

export function Prices({ zone }: SectionProps) {
  return <ZoneTrends lines={[{ zone }]} />;
}
