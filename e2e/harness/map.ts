import type { Page } from "playwright-core";

/** Wait for it before going offline: a browser fetches the map's images, which a phone has bundled. */
export const mapReady = (page: Page) =>
  page.waitForFunction(
    () => window.previewMap?.loaded() && !window.previewMap.isMoving(),
  );

export async function moveMap(page: Page, center, zoom = 16) {
  await mapReady(page);
  await page.evaluate((view) => void window.previewMap.jumpTo(view), {
    center,
    zoom,
  });
  await mapReady(page);
}

export async function mapView(page: Page) {
  await mapReady(page);
  return page.evaluate(() => ({
    center: window.previewMap.getCenter().toArray(),
    zoom: window.previewMap.getZoom(),
  }));
}

/** A real click on a longitude and latitude, which must be in view and uncovered. */
export async function tapMap(page: Page, lngLat) {
  await mapReady(page);
  const position = await page.evaluate(
    (at) => ({ ...window.previewMap.project(at) }),
    lngLat,
  );
  await page.locator("canvas.maplibregl-canvas").click({ position });
}

/** The properties of what is drawn now by the layers whose ids match. Data arrives late, so use it in `expect.poll`. */
export async function renderedFeatures(
  page: Page,
  layerPattern: string | RegExp,
) {
  await mapReady(page);
  return page.evaluate((pattern) => {
    const layers = window.previewMap
      .getLayersOrder()
      .filter((id) => id.match(pattern));
    return window.previewMap
      .queryRenderedFeatures({ layers })
      .map(({ properties }) => properties);
  }, layerPattern);
}
