import type { StreetImage } from "@piljido/domain";
import type { Backend } from "./backend";

export interface StreetImageSource {
  /** The nearest photo, with a full address in `url`, or null where there is none. */
  imageAt(location: { lat: number; lng: number }): Promise<StreetImage | null>;
}

/** The photos that the server has bundled. */
export function createBackendStreetImages(backend: Backend): StreetImageSource {
  return {
    async imageAt({ lat, lng }) {
      const { image } = await backend.get("streetImage", { lat, lng });
      return image && { ...image, url: backend.urlOf(image.url) };
    },
  };
}
