import { execFileSync } from "node:child_process";
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { dependencies } from "../package.json";

const CLIENT_DIRECTORY = path.join(__dirname, "..");
const MODULE_DIRECTORY = path.join(CLIENT_DIRECTORY, "../node_modules");
const workspaceDirectory = mkdtempSync(path.join(tmpdir(), "spoorlight-prebuild-"));
const projectDirectory = path.join(workspaceDirectory, "client");

const readGenerated = (filePath) => readFileSync(path.join(projectDirectory, filePath), "utf8");
const readAppManifest = () => readGenerated("android/app/src/main/AndroidManifest.xml");

/** The permissions that are left after merging the libraries' manifests into the app's. */
function listMergedPermissions() {
  const libraryManifests = Object.keys(dependencies)
    .map((name) => path.join(MODULE_DIRECTORY, name, "android/src/main/AndroidManifest.xml"))
    .filter(existsSync)
    .map((filePath) => readFileSync(filePath, "utf8"));
  const tags = [readAppManifest(), ...libraryManifests].join().match(/<uses-permission[^>]+>/g);
  const getName = (tag) => /permission\.(\w+)"/.exec(tag)[1];
  const removedNames = tags.filter((tag) => tag.includes('tools:node="remove"')).map(getName);
  return [...new Set(tags.map(getName))].filter((name) => !removedNames.includes(name)).sort();
}

beforeAll(() => {
  for (const entry of ["app.config.js", "package.json", "plugins", "src/assets"]) {
    cpSync(path.join(CLIENT_DIRECTORY, entry), path.join(projectDirectory, entry), {
      recursive: true,
    });
  }
  symlinkSync(MODULE_DIRECTORY, path.join(workspaceDirectory, "node_modules"));
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), "prebuild", "--no-install"], {
    cwd: projectDirectory,
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: "pipe",
  });
}, 180_000);
afterAll(() => rmSync(workspaceDirectory, { recursive: true }));

test("Android gets only the permissions that the app uses", () => {
  expect(listMergedPermissions()).toEqual([
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "ACCESS_NETWORK_STATE",
    "ACCESS_WIFI_STATE",
    "CAMERA",
    "INTERNET",
    "MODIFY_AUDIO_SETTINGS",
    "VIBRATE",
  ]);
});

test("Android's system backup is off", () => {
  expect(readAppManifest()).toContain('android:allowBackup="false"');
});

test("iOS declares only the camera, the local network and location while in use", () => {
  expect(readGenerated("ios/Spoorlight/Info.plist").match(/\w+UsageDescription/g)).toEqual([
    "NSCameraUsageDescription",
    "NSLocalNetworkUsageDescription",
    "NSLocationWhenInUseUsageDescription",
  ]);
});

test("the local network, which development builds use, is stripped from iOS release builds", () => {
  expect(readGenerated("ios/Spoorlight.xcodeproj/project.pbxproj")).toContain(
    "Strip Local Network Keys for Release",
  );
});

test("iOS has no background mode", () => {
  expect(readGenerated("ios/Spoorlight/Info.plist")).not.toContain("UIBackgroundModes");
});

test("iOS excludes the database's directory under Documents from backups at launch", () => {
  expect(readGenerated("ios/Spoorlight/AppDelegate.swift")).toMatch(
    /didFinishLaunching.*"SQLite".*\.documentDirectory.*isExcludedFromBackup = true.*setResourceValues/s,
  );
});
