const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

const SOURCE = "./client/src";
const SHARED = `${SOURCE}/shared`;
const TEST_FILES = ["**/*.test.ts", "**/*.test.tsx", "**/*.spec.ts", "**/test/**", "e2e/**"];

const REACT_LAYERS = [
  `${SOURCE}/components`,
  `${SOURCE}/routers`,
  `${SHARED}/hooks`,
  `${SHARED}/providers`,
];
const STATE_LAYERS = [`${SHARED}/stores`, `${SHARED}/api`];
const RULE_LAYERS = [`${SHARED}/domain`, `${SHARED}/db`];

const importZones = [
  { target: `${SHARED}/stores`, from: REACT_LAYERS },
  { target: `${SHARED}/api`, from: `${SOURCE}/components` },
  { target: RULE_LAYERS, from: [...REACT_LAYERS, ...STATE_LAYERS] },
  { target: `${SHARED}/interfaces`, from: [...REACT_LAYERS, ...STATE_LAYERS, ...RULE_LAYERS] },
  { target: `${SOURCE}/components/ui`, from: STATE_LAYERS },
  {
    target: [SHARED, `${SOURCE}/components`, `${SOURCE}/routers`, `${SOURCE}/App.tsx`],
    from: `${SOURCE}/device`,
    message: "Only entry points import device/.",
  },
];
const devZone = {
  target: ["./client", "./common", "./server"],
  from: "./dev",
  message: "The release must work with dev/ deleted.",
};

module.exports = defineConfig([
  { ignores: ["**/dist/", "**/.expo/", "**/android/", "**/ios/", "test-results/"] },
  expoConfig,
  {
    settings: { "import/resolver": { typescript: { project: "./tsconfig.json" } } },
    rules: {
      eqeqeq: "error",
      "import/no-restricted-paths": ["error", { zones: [devZone] }],
      // tsc checks these, and they parse every imported package.
      "import/namespace": "off",
      "import/default": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.ts", "**/*.tsx"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/consistent-type-imports": "error",
      "import/no-restricted-paths": ["error", { zones: [...importZones, devZone] }],
    },
  },
  { files: ["**/*.js"], languageOptions: { globals: globals.node } },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
]);
