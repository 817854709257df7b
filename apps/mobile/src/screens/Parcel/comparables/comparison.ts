import type { ComparablesDto } from "@piljido/domain";

/** A reply that found something on the lot to compare. */
export interface Comparison extends ComparablesDto {
  subject: NonNullable<ComparablesDto["subject"]>;
}
