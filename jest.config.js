const ES_MODULE_PACKAGES = [
  "d3-[a-z]+",
  "pitchy",
  "internmap",
  "tinyqueue",
  "pbf",
  "@maplibre",
  "@mapbox",
  "lucide-react-native",
  "nativewind",
];
const REACT_NATIVE_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@?expo",
  "@react-navigation",
  "standard-navigation",
  "@gorhom",
  "@shopify",
  "@rnmapbox",
];

const sharedConfig = {
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/client/src/$1" },
  modulePathIgnorePatterns: ["<rootDir>/(client|dev)/dist/"],
  transformIgnorePatterns: [
    `/node_modules/(?!(${[...ES_MODULE_PACKAGES, ...REACT_NATIVE_PACKAGES].join("|")}))`,
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
};

module.exports = {
  testTimeout: 60_000,
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: "100%",
  projects: [
    {
      ...sharedConfig,
      displayName: "node",
      testEnvironment: "node",
      testMatch: ["<rootDir>/{client,common,dev,server,tools}/**/*.test.ts"],
      transform: {
        "\\.m?[jt]sx?$": ["babel-jest", { configFile: "./test/babel-node.config.js" }],
      },
      setupFiles: ["<rootDir>/test/seed-property-tests.js"],
    },
    {
      ...sharedConfig,
      displayName: "phone",
      preset: "jest-expo",
      testMatch: ["<rootDir>/{client,dev}/**/*.test.tsx"],
      resolver: "react-native-worklets/jest/resolver.js",
      transform: {
        "\\.[jt]sx?$": ["babel-jest", { configFile: "./client/babel.config.js" }],
        "\\.mjs$": ["babel-jest", { configFile: "./client/babel.config.js" }],
      },
      moduleNameMapper: {
        "\\.css$": "<rootDir>/test/empty-module.js",
        "^@gorhom/bottom-sheet$": "<rootDir>/node_modules/@gorhom/bottom-sheet/src",
        ...sharedConfig.moduleNameMapper,
      },
      setupFiles: ["react-native-gesture-handler/jestSetup"],
    },
  ],
};
