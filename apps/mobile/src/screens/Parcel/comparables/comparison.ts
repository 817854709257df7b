import type { ComparablesDto, ParcelDto } from "@piljido/domain";

/** A lot, and a reply that found something on it to compare. */
export interface Comparison extends ComparablesDto {
  parcel: ParcelDto;
  subject: NonNullable<ComparablesDto["subject"]>;
}
