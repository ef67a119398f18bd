const releaseConfig = require("../client/app.config");

// Its own id, so that a development build installs beside the release and never opens its records.
const APP_ID = `${releaseConfig.android.package}.dev`;

module.exports = {
  ...releaseConfig,
  platforms: [...releaseConfig.platforms, "web"],
  ios: { ...releaseConfig.ios, bundleIdentifier: APP_ID },
  android: { ...releaseConfig.android, package: APP_ID },
  web: { favicon: releaseConfig.icon, output: "single" },
};
