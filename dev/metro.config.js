const { createMetroConfig } = require("../client/create-metro-config");

const config = createMetroConfig(__dirname);
// expo-sqlite loads SQLite as a WebAssembly asset in the browser.
config.resolver.assetExts.push("wasm");

module.exports = config;
