/** `pointCount` named points without symbols, and one with an impossible latitude. */
export function createGpx(pointCount) {
  const points = Array.from(
    { length: pointCount },
    (_, index) =>
      `<wpt lat="${44 + (index % 100) / 500}" lon="${-91.5 + index / 50_000}"><name>Pin ${index}</name></wpt>`,
  );
  return `<gpx version="1.1">${points.join("")}<wpt lat="95" lon="0"/></gpx>`;
}

export async function pickFile(app, text) {
  const chooser = app.page.waitForEvent("filechooser");
  await app.tap(/^Import GPX or KML/);
  await (
    await chooser
  ).setFiles({ name: "pins.gpx", mimeType: "text/xml", buffer: Buffer.from(text) });
}
