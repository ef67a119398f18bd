import sharp from "sharp";

const getMapElement = (page) => page.getByTestId("map").filter({ visible: true });

/** Properties of the features that the map really draws in `layerId`. */
export function getDrawnFeatures(page, layerId) {
  return getMapElement(page).evaluate(
    ({ map }, id) =>
      map?.getLayer(id)
        ? map.queryRenderedFeatures({ layers: [id] }).map(({ properties }) => properties)
        : [],
    layerId,
  );
}

export function getSourceFeatures(page, sourceId, role) {
  return getMapElement(page).evaluate(
    async ({ map }, filter) => {
      const data = await map?.getSource(filter.sourceId)?.getData();
      return (data?.features ?? []).filter(({ properties }) => properties.role === filter.role);
    },
    { sourceId, role },
  );
}

export function getCamera(page) {
  return getMapElement(page).evaluate(({ map }) => {
    const { lat, lng: lon } = map.getCenter();
    return { lat, lon, zoom: map.getZoom() };
  });
}

export async function waitForMapIdle(page) {
  const element = await getMapElement(page).elementHandle();
  await page.waitForFunction(
    ({ map }) => map?.getSource("pins") && map.loaded() && !map.isMoving(),
    element,
  );
}

/** Moves the map as a gesture would, so that it stops following the user. */
export async function moveMap(page, camera) {
  await getMapElement(page).evaluate(
    ({ map }, options) => void map.jumpTo(options, { originalEvent: new Event("touchmove") }),
    camera,
  );
  await waitForMapIdle(page);
}

export async function tapMapAt(page, { lat, lon }) {
  await waitForMapIdle(page);
  const { x, y } = await getMapElement(page).evaluate(
    ({ map }, point) => map.project(point),
    [lon, lat],
  );
  await page.mouse.click(x, y - 20);
}

export async function longPressMap(page, x, y) {
  await waitForMapIdle(page);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.getByRole("dialog").waitFor();
  await page.mouse.up();
}

/** The screen's pixels inside `clip`, as [red, green, blue] triples. */
export async function readPixels(page, clip) {
  const bytes = await sharp(await page.screenshot({ clip }))
    .removeAlpha()
    .raw()
    .toBuffer();
  return Array.from({ length: bytes.length / 3 }, (_, index) => [
    ...bytes.subarray(index * 3, index * 3 + 3),
  ]);
}

/** Sends GPS and compass updates, and counts how often the map is given new pin data. */
export async function countPinRebuilds(app, updateCount) {
  await waitForMapIdle(app.page);
  const counter = await getMapElement(app.page).evaluateHandle(({ map }) => {
    const calls = [];
    map.getSource("pins").setData = (data) => calls.push(data);
    return calls;
  });
  for (let index = 0; index < updateCount; index += 1) {
    await app.walk(2, index * 20);
    await app.simulate("field", { headingDeg: (index * 20) % 360 });
  }
  return counter.evaluate((calls) => calls.length);
}
