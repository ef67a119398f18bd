import { once } from "node:events";
import { createServer } from "node:http";
import { createSnapshot } from "../../../test/weather";
import { createBackend } from "./backend.api";

let reply;
let requestedUrl;
let backend;
const server = createServer((request, response) => {
  requestedUrl = request.url;
  response.writeHead(reply.status, { connection: "close" }).end(reply.body);
});

beforeAll(async () => {
  await once(server.listen(0, "127.0.0.1"), "listening");
  backend = createBackend(`http://127.0.0.1:${server.address().port}`);
});
afterAll(() => server.close());

test("coordinates are rounded to 0.01° before they are sent", async () => {
  reply = { status: 200, body: JSON.stringify(createSnapshot()) };
  await backend.fetchWeather({ lat: 44.12678, lon: -91.45123 });
  expect(requestedUrl).toBe("/weather?lat=44.13&lon=-91.45");
});

describe.each([
  ["a sign-in page", { status: 200, body: "<html><h1>Sign in to Wi-Fi</h1></html>" }],
  ["JSON of another shape", { status: 200, body: '{"ok":true}' }],
  ["a refusal", { status: 429, body: "" }],
])("%s", (_description, invalidReply) => {
  test.each(["fetchWeather", "fetchCallCatalog"])("makes %s reject", async (method) => {
    reply = invalidReply;
    await expect(backend[method]({ lat: 44, lon: -91 })).rejects.toThrow();
  });
});
