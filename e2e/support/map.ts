import { expect, type Locator, type Page } from "@playwright/test";
import type { Map as MapLibre } from "maplibre-gl";

type Container = HTMLElement & { map: MapLibre };
type Point = { lat: number; lng: number };

/** Screens that are further back in the stack keep their maps, hidden. */
export const mapOn = (page: Page): Locator => page.locator(".maplibregl-map:visible").last();

/** Runs `read` in the browser once the map has drawn all that it can. */
async function atRest<Result, Given>(page: Page, read: (container: Container, given: Given) => Result, given: Given) {
  await mapOn(page).evaluate(
    ({ map }: Container) =>
      new Promise((idle) => {
        map.once("idle", () => idle(undefined));
        map.triggerRepaint();
      }),
  );
  return mapOn(page).evaluate<Result, Given, Container>(read as never, given);
}

/** The markers inside the map's frame, and the places where they stand on screen. Use it with `expect.poll`. */
export const drawnMarkers = (page: Page) =>
  mapOn(page).evaluate((container: Container) => {
    const frame = container.getBoundingClientRect();
    const drawn = [...container.querySelectorAll<HTMLElement>("[data-marker]")].flatMap((element) => {
      const { marker: kind, id, mark } = element.dataset;
      const box = element.getBoundingClientRect();
      const x = box.x + box.width / 2 - frame.x;
      const y = (kind === "movable" ? box.bottom : box.y + box.height / 2 + (kind === "home" ? 0 : 15)) - frame.y;
      if (x < 0 || y < 0 || x > frame.width || y > frame.height) return [];
      const { lat, lng } = container.map.unproject([x, y]);
      return {
        kind,
        id,
        mark,
        text: element.textContent,
        selected: element.ariaPressed === "true",
        x,
        y,
        lat,
        lng,
      };
    });
    const all = (wanted: string) => drawn.filter(({ kind }) => kind === wanted);
    return { pins: all("pin"), clusters: all("cluster"), home: all("home")[0], movable: all("movable")[0] };
  });

/** Waits until the pay pins on the map are exactly those of these postings. */
export const expectPins = (page: Page, ids: string[]) =>
  expect.poll(async () => (await drawnMarkers(page)).pins.map(({ id }) => id).sort()).toEqual([...ids].sort());

export const pinOf = (page: Page, id: string): Locator => mapOn(page).locator(`[data-id="${id}"]`);

/** The layers that have something in view, such as "radius", "reach", "route", "freeway" and "street". */
export const drawnLayers = (page: Page) =>
  atRest(page, ({ map }) => [...new Set(map.queryRenderedFeatures().map(({ layer }) => layer.id))], undefined);

/** The names and highway numbers that the basemap has placed. */
export const drawnLabels = (page: Page) =>
  atRest(
    page,
    ({ map }) =>
      map
        .queryRenderedFeatures()
        .filter(({ layer }) => layer.type === "symbol")
        .map(({ properties }): string => properties.name ?? properties.ref),
    undefined,
  );

/** Whether the radius circle, as drawn, covers a point that is in view. */
export const circleCovers = (page: Page, point: Point) =>
  atRest(
    page,
    ({ map }, at) => map.queryRenderedFeatures(map.project(at), { layers: ["radius-fill"] }).length > 0,
    point,
  );

export async function tapMapAt(page: Page, point: Point): Promise<void> {
  const { x, y } = await atRest(page, ({ map }, at) => map.project(at), point);
  await mapOn(page).click({ position: { x, y } });
}
