import { PREMIUM_ACCOUNT } from "./support/app-driver";
import { expect, test } from "./support/fixtures";
import { readPixels } from "./support/map";

const STILL_CAMERA = { access: "granted", isDrifting: false };
const PREVIEW_AREA = { x: 0, y: 70, width: 360, height: 330 };

async function openLens(app) {
  await app.openTab("Lens");
  await app.getButton("Mark here").waitFor();
  await expect(app.getText("Starting the camera")).toBeHidden();
}

async function countPixels(page, isMatch) {
  return (await readPixels(page, PREVIEW_AREA)).filter(isMatch).length;
}

const isVividRed = ([red, green, blue]) => red > 170 && Math.max(green, blue) < 60;
const isVividYellow = ([red, green, blue]) => Math.min(red, green) > 200 && blue < 70;

async function setRedBoost(app, fraction) {
  await app.tap("Filters", "switch");
  const slider = app.getControl("slider", "Red boost");
  const { width } = await slider.boundingBox();
  await slider.click({ position: { x: 2 + fraction * (width - 4), y: 32 } });
  await app.tap("Filters", "switch");
}

test("acceptance 9, camera denied: an explanation and Open Settings", async ({ app }) => {
  await app.open({ camera: { access: "denied" } });
  await app.openTab("Lens");
  await expect(app.getText("The lens needs it to show blood")).toBeVisible();
  await app.checkScreen("lens-denied");
  await app.tap("Open Settings");
  await app.expectActivity({ settingsOpenCount: 1 });
  await app.simulate("camera", { access: "granted" });
  await expect(app.getButton("Mark here")).toBeVisible();
});

test("acceptance 10, lens sliders: red boost intensifies reds live and persists", async ({
  app,
  page,
}) => {
  await app.open({ account: PREMIUM_ACCOUNT, camera: STILL_CAMERA });
  await openLens(app);
  await expect.poll(() => countPixels(page, isVividRed)).toBeGreaterThan(30);
  const defaultCount = await countPixels(page, isVividRed);
  await setRedBoost(app, 1);
  await expect.poll(() => countPixels(page, isVividRed)).toBeGreaterThan(defaultCount);

  await app.reload();
  await openLens(app);
  await expect.poll(() => countPixels(page, isVividRed)).toBeGreaterThan(defaultCount);
  await app.tap("Filters", "switch");
  await expect(app.getControl("slider", "Red boost")).toHaveAttribute("aria-valuetext", "2.0");
  await app.checkScreen("lens-sliders");
});

test("yellow marks and true colour are free, and the other presets are locked", async ({
  app,
  page,
}) => {
  await app.open({ camera: { isDrifting: false } });
  await app.openTab("Lens");
  await app.checkScreen("lens-permission");
  await app.tap("Allow camera");
  await expect.poll(() => countPixels(page, isVividRed)).toBeGreaterThan(30);
  await expect(app.getText("No mark does not mean no blood.")).toBeVisible();
  await app.checkScreen("lens-first-use");

  await app.tap("Filters", "switch");
  await app.tap("Red marks");
  await app.checkScreen("lens-free-filters");
  await app.tap("Low Light", "tab");
  await expect(app.getSheet()).toContainText("part of Premium");
  await app.tap("Close");
  await app.tap("Filters", "switch");
  await expect.poll(() => countPixels(page, isVividYellow)).toBeGreaterThan(30);
  await app.tap("True colour", "switch");
  await expect.poll(() => countPixels(page, isVividYellow)).toBe(0);
  await app.checkScreen("lens-true-colour");
});

test("Mark here keeps the torch on, and leaving the tab stops both torch and camera", async ({
  app,
  page,
}) => {
  await app.open({ scenario: "sample-hunt", camera: { ...STILL_CAMERA, source: "dusk" } });
  await openLens(app);
  const preview = page.getByTestId("lens-preview");
  await app.tap("Dismiss");
  await app.tap("Torch", "switch");
  await app.tap("Mark here");
  await expect(app.getText("7 points")).toBeVisible();
  await app.tap("Undo");
  await expect(app.getText("6 points")).toBeVisible();
  await expect(preview).toHaveAttribute("data-torch", "true");
  await app.expectActivity({ wakeLockCount: 1, lastHaptic: "success" });
  await app.checkScreen("lens-torch");

  await app.openTab("Settings");
  await expect(preview).toHaveAttribute("data-active", "false");
  await expect(preview).toHaveAttribute("data-torch", "false");
});

test("a frozen picture, a failed shader and a missing camera are each reported", async ({
  app,
}) => {
  await app.open({ camera: STILL_CAMERA });
  await openLens(app);
  await app.simulate("camera", { fault: "stall" });
  await expect(app.getText("No live picture")).toBeVisible();
  await app.checkScreen("lens-stalled");
  await app.simulate("camera", { fault: "shader" });
  await expect(app.getText("The filter failed")).toBeVisible();
  await app.tap("Use plain preview");
  await expect(app.getText("Plain preview")).toBeVisible();
  await app.checkScreen("lens-plain");
  await app.simulate("camera", { fault: "none", source: "none" });
  await expect(app.getText("No camera found")).toBeVisible();
  await app.checkScreen("lens-no-camera");
});
