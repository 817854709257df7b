import { Map as MapLibre } from "maplibre-gl";

const CHECK_MS = 10;
/** A long load still shows its progress this often. */
const LONGEST_WAIT_MS = 500;

// Not a field, since MapLibre's constructor asks for a frame before one would be set.
const waiting = new WeakSet<MapLibre>();

/**
 * MapLibre draws a whole frame for each source and tile that arrives, on the thread that the screens need.
 * While the camera rests, this map draws them together.
 */
export class PatientMap extends MapLibre {
  override triggerRepaint(): void {
    if (this.isInUse()) return super.triggerRepaint();
    if (waiting.has(this)) return;
    waiting.add(this);
    const deadline = performance.now() + LONGEST_WAIT_MS;
    const check = setInterval(() => {
      if (this.isAwaitingData() && performance.now() < deadline) return;
      clearInterval(check);
      waiting.delete(this);
      super.triggerRepaint();
    }, CHECK_MS);
  }

  private isAwaitingData(): boolean {
    return (
      !!this.style &&
      this.getLayersOrder().some((id) => {
        const source = this.getLayer(id)?.source;
        return source && !this.isSourceLoaded(source);
      })
    );
  }

  /** A gesture's first frame comes before the map counts as moving. */
  private isInUse(): boolean {
    const gestures = [this.dragPan, this.scrollZoom, this.touchZoomRotate];
    return this.isMoving() || gestures.some((gesture) => gesture?.isActive());
  }
}
