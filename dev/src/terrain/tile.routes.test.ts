import Fastify from "fastify";
import sharp from "sharp";
import { MAP_TYPES } from "@/shared/interfaces/services/map";
import { tileRoutes } from "./tile.routes";

const server = Fastify();
beforeAll(async () => {
  await server.register(tileRoutes);
});
afterAll(() => server.close());

describe.each(MAP_TYPES)("%s tiles", (mapType) => {
  test.each(["0/0/0", "16/65535/65535"])(
    "the image at %s is not a flat colour",
    async (tileKey) => {
      const { rawPayload } = await server.inject(`/tiles/${mapType}/${tileKey}.jpg`);
      const [red] = (await sharp(rawPayload).stats()).channels;
      expect(red.max - red.min).toBeGreaterThan(2);
    },
  );
});

test.each(["woods", "creeks", "roads", "contours"])(
  "terrain tiles have a %s layer",
  async (layerName) => {
    const { body } = await server.inject("/tiles/terrain/12/1007/1487.pbf");
    expect(body).toContain(layerName);
  },
);

test("keeps tiles out of the HTTP cache", async () => {
  const { headers } = await server.inject("/tiles/standard/16/1/1.pbf");
  expect(headers["cache-control"]).toBe("no-store");
});

test.each(["terrain/17/0/0.jpg", "terrain/3/-1/0.jpg", "streets/3/0/0.jpg", "terrain/3/0/0.png"])(
  "rejects %s",
  async (tilePath) => {
    expect((await server.inject(`/tiles/${tilePath}`)).statusCode).toBe(400);
  },
);
