import { NotFoundException } from "@nestjs/common";

export function parcelNotFound(pnu: string): NotFoundException {
  return new NotFoundException(`There is no parcel ${pnu}`);
}
