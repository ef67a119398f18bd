import { test as base, expect } from "@playwright/test";
import { AppDriver } from "./app-driver";

const LOOPBACK_HOSTS = ["127.0.0.1", "localhost", ""];

/** Every test fails on a console error, an uncaught exception or a request off loopback. */
export const test = base.extend({
  /** The initial state of the simulator's `phone` store. */
  phoneDefaults: [{}, { option: true }],
  /** For tests that make a request fail, which Chromium itself reports on the console. */
  expectsFailedRequests: [false, { option: true }],

  app: async ({ page, phoneDefaults, expectsFailedRequests }, runTest) => {
    const problems = [];
    page.on("pageerror", (error) => problems.push(`uncaught: ${error.stack}`));
    page.on("console", (message) => {
      const isExpected =
        expectsFailedRequests && message.text().includes("Failed to load resource");
      if (message.type() === "error" && !isExpected) problems.push(`console: ${message.text()}`);
    });
    page.on("request", (request) => {
      const { hostname } = new URL(request.url());
      if (!LOOPBACK_HOSTS.includes(hostname)) problems.push(`off loopback: ${request.url()}`);
    });
    await runTest(new AppDriver(page, phoneDefaults));
    expect(problems).toEqual([]);
  },
});

/** A live list of the page's requests whose URL matches `pattern`. */
export function recordRequests(page, pattern) {
  const requests = [];
  page.on("request", (request) => pattern.test(request.url()) && requests.push(request));
  return requests;
}

export { expect };
