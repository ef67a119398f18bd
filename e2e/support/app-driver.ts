import AxeBuilder from "@axe-core/playwright";
import { expect, test, type Page } from "@playwright/test";
import { getDestination } from "@/shared/domain/geo/geodesy";
import { findLayoutProblems } from "./layout-audit";

const YEAR_MS = 365 * 24 * 3_600_000;

export const PREMIUM_ACCOUNT = {
  subscription: { plan: "yearly", inTrial: false, expiresAtMs: Date.now() + YEAR_MS },
};

/** Operates the app as a hunter does, and the simulator as the world around them. */
export class AppDriver {
  constructor(
    readonly page: Page,
    readonly phoneDefaults = {},
  ) {}

  /** Every option but `scenario` is the initial state of the simulator store of that name. */
  async open({ scenario = "", ...simulation } = {}) {
    const phone = { ...this.phoneDefaults, ...simulation.phone };
    await this.page.addInitScript(
      (stores) => {
        for (const [name, state] of Object.entries(stores)) {
          localStorage[`simulator.${name}`] ??= JSON.stringify({ state, version: 0 });
        }
      },
      { ...simulation, phone },
    );
    await this.page.goto(scenario ? `/?scenario=${scenario}` : "/");
    await this.getButton("Drop").waitFor();
  }

  async openWithMap(options = {}) {
    await this.open({ ...options, phone: { hasMap: true, ...options.phone } });
  }

  async reload() {
    await this.page.reload();
    await this.getButton("Drop").waitFor();
  }

  getControl(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getButton(name) {
    return this.getControl("button", name);
  }

  getText(text) {
    return this.page.getByRole("main").getByText(text).filter({ visible: true });
  }

  getSheet() {
    return this.page.getByRole("dialog");
  }

  async tap(name, role = "button") {
    await this.waitForTapGuard();
    await this.getControl(role, name).click();
  }

  async waitForTapGuard() {
    await this.page.waitForFunction(() => !document.querySelector("[data-testid=tap-guard]"));
  }

  async openTab(name) {
    await this.tap(name, "tab");
  }

  async openList(name) {
    await this.tap("Waypoints and trails");
    if (name === "Trails") await this.tap("Trails", "radio");
  }

  async dropWaypoint(kind, note = "") {
    await this.tap("Drop");
    await this.tap(kind, "radio");
    if (note) await this.getControl("textbox", "Note").fill(note);
    await this.tap("Save");
    await expect(this.getButton("Save")).toBeHidden();
  }

  async simulate(storeName, state) {
    await this.page.evaluate(
      ([name, fields]) => globalThis.simulator[name].setState(fields),
      [storeName, state],
    );
  }

  readSimulator(storeName) {
    return this.page.evaluate((name) => globalThis.simulator[name].getState(), storeName);
  }

  async expectActivity(expected) {
    await expect.poll(() => this.readSimulator("activity")).toMatchObject(expected);
  }

  async walk(distanceM, bearingDeg) {
    const { position } = await this.readSimulator("field");
    await this.simulate("field", { position: getDestination(position, distanceM, bearingDeg) });
  }

  /** The check for every screen. With SCREENSHOT_DIRECTORY set, it also saves a picture. */
  async checkScreen(name) {
    await this.waitForTapGuard();
    if (process.env.SCREENSHOT_DIRECTORY) {
      await this.page.waitForTimeout(700);
      const path = `${process.env.SCREENSHOT_DIRECTORY}/${test.info().project.name}/${name}.png`;
      await this.page.screenshot({ path });
    }
    await expect
      .configure({ soft: true, timeout: 4000 })
      .poll(() => this.page.evaluate(findLayoutProblems), { message: `layout of ${name}` })
      .toEqual([]);

    const scanner = new AxeBuilder({ page: this.page }).setLegacyMode();
    const { violations } = await scanner.withTags(["wcag2a", "wcag2aa", "wcag21aa"]).analyze();
    const findings = violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
    expect.soft(findings, `accessibility of ${name}`).toEqual([]);
  }
}
